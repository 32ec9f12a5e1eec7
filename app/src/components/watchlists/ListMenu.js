import { toCsv } from '@fmd/core/lists/exchange.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useInstruments } from '../../hooks/useInstruments';
import { report } from '../../hooks/useListEdits';
import { shareText } from '../../services/files';
import { useTheme } from '../../theme';
import { IconButton, RuledRow, Sheet } from '../primitives';
import { ListNaming, namingTitle } from './NameForm';

const exportList = (list, instruments) =>
  shareText({
    name: `${list.name.replace(/[\s/\\:*?"<>|.#%]+/g, '-')}.csv`,
    mimeType: 'text/csv',
    text: toCsv(ricsOf(list), instruments),
  });

function Entries({ list, onClose, onName, onImport, onRefresh }) {
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const instruments = useInstruments(ricsOf(list), list.id);
  const closing = (run) => () => {
    onClose();
    run();
  };
  const entries = [
    ['New list', ListPlus, () => onName({})],
    ['Rename', Pencil, () => onName(list)],
    ['Import symbols', FileDown, closing(onImport)],
    // iOS shows its share sheet over this one, and would take it away with it.
    ['Export as CSV', FileUp, () => exportList(list, instruments).catch(report).then(onClose)],
    ['Refresh', RefreshCw, closing(onRefresh)],
    ['Manage lists', Settings2, closing(() => navigate('WatchlistEdit'))],
  ];
  return (
    <ScrollView>
      {entries.map(([label, Icon, onPress], index) => (
        <RuledRow key={label} label={label} last={index === entries.length - 1} onPress={onPress}>
          <Icon size={20} color={colors.title} />
        </RuledRow>
      ))}
    </ScrollView>
  );
}

/** The button and its sheet. It holds its own state, so that opening it redraws no list. */
export function ListMenu({ onCreated, ...props }) {
  const [open, setOpen] = useState(false);
  // Naming stays in this sheet, because iOS does not present one while another is closing.
  const [naming, setNaming] = useState(null);
  function close() {
    setOpen(false);
    setNaming(null);
  }
  return (
    <>
      <IconButton label="List menu" icon={EllipsisVertical} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={naming ? namingTitle(naming) : props.list.name} onClose={close}>
        {naming ? (
          <ListNaming list={naming} onClose={close} onCreated={onCreated} />
        ) : (
          <Entries {...props} onName={setNaming} onClose={close} />
        )}
      </Sheet>
    </>
  );
}
