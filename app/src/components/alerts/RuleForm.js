import { ruleSchema } from '@fmd/core/alerts/rules.js';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useAlertStatus } from '../../hooks/useAlerts';
import { notifier } from '../../services/notifier';
import { Button, Panel, RuledRow, Text } from '../primitives';
import { Capsules } from './Capsules';
import { NewsFields } from './NewsFields';
import { PriceFields } from './PriceFields';
import { Toggle } from './Toggle';

const KINDS = [
  { value: 'price', label: 'Price' },
  { value: 'news', label: 'News' },
];

/** `onSave(rule)` may reject with a message fit to show. `onDraft` gets each change. */
export function RuleForm({ initial, onDraft, onSave }) {
  const { control, formState, getValues, handleSubmit, setError, setValue, trigger } = useForm({
    defaultValues: initial,
    resolver: yupResolver(ruleSchema),
  });
  const { errors, isSubmitted, isSubmitting } = formState;
  const rule = useWatch({ control });
  const emailAvailable = useAlertStatus().data?.emailAvailable ?? true;
  const Fields = rule.kind === 'news' ? NewsFields : PriceFields;

  function change(fields) {
    for (const [name, value] of Object.entries(fields)) setValue(name, value);
    onDraft?.({ ...getValues() });
    if (isSubmitted) trigger();
  }
  const changeKind = (kind) =>
    kind !== rule.kind && change({ kind, watchlistId: null, condition: rule.condition ?? 'above' });
  const channel = (name, label, available = true) => (
    <Toggle
      label={label}
      disabled={!available}
      value={available && rule.channels.includes(name)}
      onChange={(on) =>
        change({
          channels: on ? [...rule.channels, name] : rule.channels.filter((held) => held !== name),
        })
      }
    />
  );
  const save = (values) => {
    const channels = values.channels.filter((name) => name !== 'email' || emailAvailable);
    return onSave({ ...values, channels }).catch(({ message }) => setError('root', { message }));
  };

  return (
    <>
      <Capsules label="Type" options={KINDS} value={rule.kind} onChange={changeKind} />
      <Fields rule={rule} errors={errors} change={change} />
      <Panel title="Delivery">
        <RuledRow label="Push" note={notifier.closedNote}>
          {channel('push', 'Push')}
        </RuledRow>
        <RuledRow
          label="Email"
          note={emailAvailable ? null : 'Email is unavailable. Ask your administrator.'}
          last
        >
          {channel('email', 'Email', emailAvailable)}
        </RuledRow>
      </Panel>
      {errors.root ? (
        <Text role="alert" variant="note" tone="danger">
          {errors.root.message}
        </Text>
      ) : null}
      <Button label="Save alert" busy={isSubmitting} onPress={handleSubmit(save)} />
    </>
  );
}
