import { useNavigation } from '@react-navigation/native';
import { RuledRow, Sheet } from '../primitives';

export function ListMenu({ list, visible, onClose, onName }) {
  const { navigate } = useNavigation();
  const entries = [
    ['New list', () => onName({})],
    ['Rename', () => onName(list)],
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
