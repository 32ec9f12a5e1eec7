import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { DroppedEdits } from '../components/sync/DroppedEdits';
import { StatusStrip } from '../components/sync/StatusStrip';
import { useOnline } from '../hooks/useOnline';
import { usePreference } from '../hooks/usePreference';
import { useToday } from '../hooks/useToday';
import { useSync } from '../store/sync';

const lastUpdated = (at) =>
  at ? `Offline, last updated ${format(at, isToday(at) ? 'HH:mm' : 'd MMM HH:mm')}` : 'Offline';

function ConnectionStatus() {
  const online = useOnline();
  const stuck = useSync(({ unsent, error }) => (error || !online ? unsent : 0));
  const [lastContact] = usePreference('lastContact');
  useToday();
  const waiting = stuck > 0 && (stuck === 1 ? '1 edit to send' : `${stuck} edits to send`);

  if (!online) {
    return <StatusStrip icon={WifiOff} message={lastUpdated(lastContact)} detail={waiting} />;
  }
  return waiting ? (
    <StatusStrip icon={CloudUpload} message={waiting} detail="Trying again" />
  ) : null;
}

/** Says when the screen is not current or edits are held up, and reports those that were dropped. */
export function OfflineBanner() {
  const dropped = useSync((state) => state.dropped);
  return (
    <>
      <ConnectionStatus />
      {dropped.length > 0 ? <DroppedEdits dropped={dropped} /> : null}
    </>
  );
}
