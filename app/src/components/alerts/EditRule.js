import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { MESSAGES } from '@fmd/core/errors.js';
import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ruleActions, saveRule, useRules } from '../../hooks/useAlerts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { StackScreen } from '../../layout/StackScreen';
import { confirm } from '../../store/dialogs';
import { showToast } from '../../store/toasts';
import { EmptyState, IconButton } from '../primitives';
import { RuleForm } from './RuleForm';

const DELETE = {
  title: 'Delete this alert?',
  message: 'It stops on all your devices. Its history stays.',
  confirmLabel: 'Delete',
  destructive: true,
};

const TRIGGER = ALERT_RULES.inseparable;

const sameTrigger = (one, other) => TRIGGER.every((name) => one[name] === other[name]);

const changesFrom = (opened, fields) =>
  Object.entries(fields).filter(([name, value]) => `${value}` !== `${opened[name]}`);

export function EditRule({ id }) {
  const rule = useRules().records.find((held) => held.id === id);
  const [opened, reopen] = useState(rule);
  const [edited, setEdited] = useState(false);
  const leave = useDiscardGuard(Boolean(rule) && edited);

  /** Sends only what was changed here, so that a split or another device's edit is not undone. */
  async function save(values) {
    const typed = ALERT_RULES.parse(values);
    const merged = { ...rule, ...Object.fromEntries(changesFrom(opened, typed)), enabled: true };
    if (!sameTrigger(typed, opened) && !sameTrigger(typed, merged)) {
      reopen(rule);
      setEdited(false);
      showToast(MESSAGES.conflict);
      return;
    }
    await saveRule(id, ALERT_RULES.parse(merged));
    leave();
  }
  async function remove() {
    if (!(await confirm(DELETE))) return;
    await ruleActions.remove(id).then(leave, (error) => showToast(error.message));
  }

  return (
    <StackScreen
      title="Edit alert"
      right={rule ? <IconButton label="Delete alert" icon={Trash} onPress={remove} /> : null}
    >
      {rule && opened ? (
        <RuleForm
          key={TRIGGER.map((name) => opened[name]).join()}
          initial={opened}
          saveLabel={rule.enabled ? 'Save alert' : 'Save and switch on'}
          onChange={(values) => setEdited(changesFrom(opened, values).length > 0)}
          onSave={save}
        />
      ) : (
        <EmptyState icon={Bell} title="This alert was deleted" />
      )}
    </StackScreen>
  );
}
