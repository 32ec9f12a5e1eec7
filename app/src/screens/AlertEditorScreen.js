import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { invalid } from '@fmd/core/errors.js';
import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import { RuleForm } from '../components/alerts/RuleForm';
import { EmptyState, IconButton } from '../components/primitives';
import { ruleActions, useRules } from '../hooks/useAlerts';
import { useOnline } from '../hooks/useOnline';
import { usePreference } from '../hooks/usePreference';
import { StackScreen } from '../layout/StackScreen';
import { confirm } from '../store/dialogs';
import { askPushPermission } from '../store/pushPermission';
import { showToast } from '../store/toasts';

const BLANK = {
  kind: 'price',
  ric: null,
  watchlistId: null,
  condition: 'above',
  threshold: '',
  keywords: [],
  companyId: null,
  topics: [],
  channels: ['push', 'email'],
};

const OFFLINE = 'Creating an alert needs a connection. Your draft is kept.';

/** Takes `{ id }` to edit a rule, `{ ric }` to start one for an instrument, or nothing. */
export function AlertEditorScreen({ navigation, route }) {
  const { id, ric = null } = route.params ?? {};
  const online = useOnline();
  const saved = useRules().records.find((rule) => rule.id === id);
  const [draft, setDraft] = usePreference('alertDraft', null);
  const unfinished = draft && (!ric || draft.ric === ric) ? draft : { ...BLANK, ric };

  async function save(values) {
    const fields = ALERT_RULES.parse({ ...values, enabled: true });
    if (!id && !online) throw invalid(OFFLINE);
    // Asked before any wait, since a browser allows the question only during the tap.
    if (fields.channels.includes('push')) askPushPermission();
    if (id) await ruleActions.update(id, fields);
    else {
      await ruleActions.create(fields);
      setDraft(null);
    }
    navigation.goBack();
  }

  async function remove() {
    const question = {
      title: 'Delete this alert?',
      message: 'It stops on all your devices. Its history stays.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await ruleActions.remove(id).then(
      () => navigation.goBack(),
      (error) => showToast(error.message),
    );
  }

  return (
    <StackScreen
      scroll
      title={id ? 'Edit alert' : 'New alert'}
      right={saved ? <IconButton label="Delete alert" icon={Trash} onPress={remove} /> : null}
    >
      {id && !saved ? (
        <EmptyState icon={Bell} title="This alert was deleted" />
      ) : (
        <RuleForm initial={saved ?? unfinished} onDraft={id ? null : setDraft} onSave={save} />
      )}
    </StackScreen>
  );
}
