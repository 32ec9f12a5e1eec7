import { chooseSort, SORTS } from '@fmd/core/lists/arrange.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, space, TOUCH, useTheme } from '../../theme';
import { RuledRow, Sheet, Text, Touchable } from '../primitives';

const CLASS_NAMES = {
  equity: 'Equities',
  private_equity: 'Private equity',
  fixed_income: 'Bonds',
  fund: 'Funds',
  fx: 'FX',
  commodity: 'Commodities',
  crypto: 'Crypto',
  rate: 'Rates',
  index: 'Indices',
};

export const directionIcon = ({ descending }) => (descending ? ArrowDown : ArrowUp);

function directionOf({ sort, descending }) {
  if (sort === 'manual') return '';
  if (SORTS[sort].largestFirst) return descending ? 'Highest first' : 'Lowest first';
  return descending ? 'Z to A' : 'A to Z';
}

function Sorts({ order, onChange }) {
  const { colors } = useTheme();
  const mark = { Icon: order.sort === 'manual' ? Check : directionIcon(order) };
  return (
    <View role="radiogroup" aria-label="Sort by">
      {Object.entries(SORTS).map(([sort, { label }]) => (
        <RuledRow
          key={sort}
          role="radio"
          aria-checked={sort === order.sort}
          label={label}
          onPress={() => onChange(chooseSort(order, sort))}
        >
          {sort === order.sort && (
            <>
              <Text variant="note" tone="title">
                {directionOf(order)}
              </Text>
              <mark.Icon size={18} color={colors.title} />
            </>
          )}
        </RuledRow>
      ))}
    </View>
  );
}

function Classes({ order, onChange, instruments }) {
  const styles = useStyles();
  const present = Object.values(instruments).map(({ assetClass }) => assetClass);
  const classes = Object.entries(CLASS_NAMES).filter(
    ([assetClass]) => present.includes(assetClass) || assetClass === order.assetClass,
  );
  return (
    <View role="radiogroup" aria-label="Show" style={styles.chips}>
      {[[null, 'All'], ...classes].map(([assetClass, label]) => {
        const chosen = assetClass === order.assetClass;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange({ ...order, assetClass })}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text variant="pill" tone={chosen ? 'onAction' : 'title'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SortSheet({ visible, onClose, ...choices }) {
  const styles = useStyles();
  return (
    <Sheet visible={visible} title="Sort and filter" onClose={onClose}>
      <ScrollView>
        <Sorts {...choices} />
        <Text variant="row" tone="muted" style={styles.label}>
          Show
        </Text>
        <Classes {...choices} />
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { marginTop: space.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: TOUCH, justifyContent: 'center' },
  chip: {
    paddingVertical: 7,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
}));
