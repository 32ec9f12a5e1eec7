import { toCsv } from '@fmd/core/lists/exchange.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { useNavigation } from '@react-navigation/native';
import { useInstruments } from '../../hooks/useInstruments';
import { report } from '../../hooks/useListEdits';
import { shareText } from '../../services/files';
import { RuledRow, Sheet } from '../primitives';

const exportList = (list, instruments) =>
  shareText({
    name: `${list.name.replace(/[\s/\\:*?"<>|.#%]+/g, '-')}.csv`,
    mimeType: 'text/csv',
    text: toCsv(ricsOf(list), instruments),
  });

export function ListMenu({ list, visible, onClose, onName, onRefresh }) {
  const { navigate } = useNavigation();
  const instruments = useInstruments(ricsOf(list));
  const entries = [
    ['New list', () => onName({})],
    ['Rename', () => onName(list)],
    ['Import symbols', () => navigate('WatchlistImport', { listId: list.id })],
    ['Export as CSV', () => exportList(list, instruments).catch(report)],
    ['Refresh', onRefresh],
    ['Manage lists', () => navigate('WatchlistEdit')],
  ];
  return (
    <Sheet visible={visible} title={list.name} onClose={onClose}>
      {entries.map(([label, run], index) => (
        <RuledRow
          key={label}
          label={label}
          last={index === entries.length - 1}
          onPress={() => {
            onClose();
            run();
          }}
        />
      ))}
    </Sheet>
  );
}
