import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Brings the chosen pill to the middle of a strip that overflows, so its neighbours show too. */
function useCentring(value) {
  const strip = useRef(null);
  const row = useRef(null);
  const pill = useRef(null);
  const [stripWidth, setStripWidth] = useState(0);
  useEffect(() => {
    if (!stripWidth) return;
    pill.current?.measureLayout(row.current, (x, _y, width) =>
      strip.current?.scrollTo({ x: Math.max(0, x + (width - stripWidth) / 2) }),
    );
  }, [value, stripWidth]);
  return { strip, row, pill, onLayout: (event) => setStripWidth(event.nativeEvent.layout.width) };
}

/** One choice among `options` of `{ value, label }`. `sub` gives the quieter, second-level look. */
export function Pills({ options, value, onChange, label, sub, style, contentStyle }) {
  const styles = useStyles();
  const { strip, row, pill, onLayout } = useCentring(value);
  const look = sub
    ? { rest: [null, 'muted'], chosen: [styles.subChosen, 'title'] }
    : { rest: [styles.outlined, 'title'], chosen: [styles.chosen, 'onAction'] };

  return (
    <ScrollView
      ref={strip}
      onLayout={onLayout}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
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
