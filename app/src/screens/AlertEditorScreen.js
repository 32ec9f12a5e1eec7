import { EditRule } from '../components/alerts/EditRule';
import { NewRule } from '../components/alerts/NewRule';

/** Takes `{ id }` to edit a rule, `{ ric }` to start one for an instrument, or nothing. */
export function AlertEditorScreen({ route }) {
  const { id, ric = null } = route.params ?? {};
  return id ? <EditRule key={id} id={id} /> : <NewRule key={ric} ric={ric} />;
}
