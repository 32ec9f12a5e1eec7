import { View } from 'react-native';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';

/** A labelled choice among `options` of `{ value, label }`: several when `value` is an array. */
export function Capsules({ label, options, value, onChange }) {
  const styles = useStyles();
  const several = Array.isArray(value);
  return (
    <View>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {options.map((option) => {
          const chosen = several ? value.includes(option.value) : value === option.value;
          const toggled = () =>
            chosen ? value.filter((held) => held !== option.value) : [...value, option.value];
          return (
            <Touchable
              key={option.label}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              onPress={() => (several ? onChange(toggled()) : chosen || onChange(option.value))}
              style={styles.target}
            >
              <View style={[styles.capsule, chosen && styles.chosen]}>
                <Text variant="note" tone={chosen ? 'onAction' : 'title'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingVertical: space.xs,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  capsule: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
}));
