import { ruleSchema } from '@fmd/core/alerts/rules.js';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAlertStatus } from '../../hooks/useAlerts';
import { useOnline } from '../../hooks/useOnline';
import { Page } from '../../layout/StackScreen';
import { createStyles, READING_WIDTH, radius, space } from '../../theme';
import { Button, FieldError, Text } from '../primitives';
import { Capsules } from './Capsules';
import { DeliveryFields } from './DeliveryFields';
import { NewsFields } from './NewsFields';
import { PriceFields } from './PriceFields';

const KINDS = [
  { value: 'price', label: 'Price' },
  { value: 'news', label: 'News' },
];

function describePace({ kind, condition, watchlistId }) {
  if (kind === 'news')
    return 'After a story, further matches arrive as one digest 15 minutes later.';
  if (watchlistId) {
    return 'Follows the list as it changes. After a move, further ones arrive as one digest 15 minutes later.';
  }
  return condition === 'pct_move'
    ? 'Measured from the previous close. Fires once a day in each direction.'
    : 'Fires on crossing the level, at most once in 15 minutes.';
}

/** `onChange` gets the values as typed. `onSave(rule)` may reject with a message fit to show. */
export function RuleForm({ initial, saveLabel, onChange, onSave, children }) {
  const styles = useStyles();
  const { clearErrors, control, formState, getValues, handleSubmit, setError, setValue, trigger } =
    useForm({
      defaultValues: initial,
      resolver: yupResolver(ruleSchema),
    });
  const { errors, isSubmitted, isSubmitting } = formState;
  const rule = useWatch({ control });
  const emailAvailable = useAlertStatus().data?.emailAvailable ?? true;
  const Fields = rule.kind === 'news' ? NewsFields : PriceFields;
  const online = useOnline();

  // A save that was refused offline may now go through.
  useEffect(() => {
    if (online) clearErrors('root');
  }, [online, clearErrors]);

  function change(fields) {
    for (const [name, value] of Object.entries(fields)) setValue(name, value);
    onChange({ ...getValues() });
    if (isSubmitted) trigger();
  }
  function changeKind(kind) {
    // The keywords are about to be hidden, and with them any error that they have.
    const keywords = ruleSchema.fields.keywords.isValidSync(rule.keywords) ? rule.keywords : [];
    change({ kind, keywords, watchlistId: null, condition: rule.condition ?? 'above' });
  }
  function save(values) {
    const channels = values.channels.filter((name) => name !== 'email' || emailAvailable);
    return onSave({ ...values, channels }).catch(({ message }) => setError('root', { message }));
  }

  return (
    <>
      <Page>
        {children}
        <Capsules label="Type" options={KINDS} value={rule.kind} onChange={changeKind} />
        <Fields control={control} rule={rule} errors={errors} change={change} />
        <DeliveryFields
          channels={rule.channels}
          emailAvailable={emailAvailable}
          onChange={(channels) => change({ channels })}
        />
        <Text variant="note" tone="muted">
          {describePace(rule)} History gets every alert.
        </Text>
      </Page>
      <View style={styles.foot}>
        <View style={styles.column}>
          <FieldError message={errors.root?.message} />
          <Button
            label={saveLabel}
            busy={isSubmitting}
            onPress={handleSubmit(save)}
            style={styles.save}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  foot: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.line },
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  save: { borderRadius: radius.row },
}));
