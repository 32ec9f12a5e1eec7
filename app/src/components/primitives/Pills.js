import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { MoreBeyond } from './MoreBeyond';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Brings the chosen pill to the middle of a strip that overflows, so its neighbours show too. */
function useCentring(value, stripWidth) {
  const strip = useRef(null);
  const row = useRef(null);
  const pill = useRef(null);
  useEffect(() => {
    if (!stripWidth) return;
    pill.current?.measureLayout(row.current, (x, _y, width) =>
      strip.current?.scrollTo({ x: Math.max(0, x + (width - stripWidth) / 2) }),
    );
  }, [value, stripWidth]);
  return { strip, row, pill };
}

/** Whether pills lie beyond each end of a strip, which takes `listeners` as its props. */
function useOverflow() {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  return {
    width,
    left: offset > space.md,
    right: width > 0 && contentWidth - width - offset > space.md,
    listeners: {
      onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
      onContentSizeChange: (across) => setContentWidth(across),
      onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x),
      scrollEventThrottle: 16,
    },
  };
}

/**
 * One choice among `options` of `{ value, label }`. `sub` gives the quieter, second-level look, and
 * `ground` names the colour behind the strip when that is not the page's.
 */
export function Pills({ options, value, onChange, label, sub, ground, style, contentStyle }) {
  const styles = useStyles();
  const overflow = useOverflow();
  const { strip, row, pill } = useCentring(value, overflow.width);
  const look = sub
    ? { rest: [null, 'muted'], chosen: [styles.subChosen, 'title'] }
    : { rest: [styles.outlined, 'title'], chosen: [styles.chosen, 'onAction'] };

  return (
    <View style={style}>
      <ScrollView
        ref={strip}
        {...overflow.listeners}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        <View
          ref={row}
          role="tablist"
          aria-label={label}
          style={[styles.row, !sub && styles.apart, contentStyle]}
        >
          {options.map((option) => {
            const chosen = option.value === value;
            const [fill, tone] = chosen ? look.chosen : look.rest;
            return (
              <Touchable
                key={String(option.value)}
                ref={chosen ? pill : undefined}
                role="tab"
                aria-selected={chosen}
                onPress={() => onChange(option.value)}
                style={styles.target}
              >
                <View style={[styles.pill, fill]}>
                  <Text variant="pill" tone={tone} numberOfLines={1}>
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {overflow.left ? <MoreBeyond side="left" ground={ground} /> : null}
      {overflow.right ? <MoreBeyond side="right" ground={ground} /> : null}
    </View>
  );
}

export const SubPills = (props) => <Pills sub {...props} />;

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', paddingHorizontal: space.md },
  apart: { gap: space.sm },
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  chosen: { backgroundColor: colors.action, borderWidth: 1, borderColor: colors.action },
  subChosen: { backgroundColor: colors.chrome },
}));
