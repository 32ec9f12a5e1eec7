import { InstrumentPanel } from '../components/instrument/InstrumentPanel';
import { StackScreen } from '../layout/StackScreen';

export function InstrumentScreen({ route }) {
  const { ric } = route.params;
  return (
    <StackScreen title={ric}>
      <InstrumentPanel ric={ric} />
    </StackScreen>
  );
}
