import { SORTS } from '@fmd/core/lists/arrange.js';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Pills, Sheet, Text } from '../primitives';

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
const SORT_OPTIONS = Object.entries(SORTS).map(([value, { label }]) => ({ value, label }));
const DIRECTIONS = [
  { value: false, label: 'Ascending' },
  { value: true, label: 'Descending' },
];

export function SortSheet({ visible, onClose, order, onChange, instruments }) {
  const present = Object.values(instruments).map(({ assetClass }) => assetClass);
  const classes = Object.entries(CLASS_NAMES)
    .filter(([value]) => present.includes(value) || value === order.assetClass)
    .map(([value, label]) => ({ value, label }));

  const choice = (label, field, options) => (
    <>
      <Text variant="row" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Pills
        label={label}
        options={options}
        value={order[field]}
        onChange={(value) => onChange({ ...order, [field]: value })}
        contentStyle={styles.pills}
      />
    </>
  );
  return (
    <Sheet visible={visible} title="Sort and filter" onClose={onClose}>
      <ScrollView>
        {choice('Sort by', 'sort', SORT_OPTIONS)}
        {order.sort !== 'manual' && choice('Direction', 'descending', DIRECTIONS)}
        {choice('Show', 'assetClass', [{ value: null, label: 'All' }, ...classes])}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.sm },
  pills: { paddingHorizontal: 0 },
});
