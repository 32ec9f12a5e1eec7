import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStyles, READING_WIDTH, space, TOUCH, useTheme } from '../../theme';
import { Text, Touchable } from '../primitives';

function Step({ label, icon: Icon, id, onShow, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label} story`}
      disabled={!id}
      onPress={() => onShow(id)}
      style={[styles.step, style]}
    >
      <Icon size={20} color={colors.title} />
      <Text variant="row" tone="title">
        {label}
      </Text>
    </Touchable>
  );
}

/** Previous and Next through the list that the story was opened from, within a thumb's reach. */
export function StorySteps({ ids, id, onShow }) {
  const styles = useStyles();
  const place = ids.indexOf(id);
  if (place < 0 || ids.length < 2) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.steps}>
        <Step label="Previous" icon={ChevronLeft} id={ids[place - 1]} onShow={onShow} />
        <Step
          label="Next"
          icon={ChevronRight}
          id={ids[place + 1]}
          onShow={onShow}
          style={styles.onward}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line },
  steps: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  step: {
    flex: 1,
    minHeight: TOUCH + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  onward: { flexDirection: 'row-reverse' },
}));
