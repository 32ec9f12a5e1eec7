import { ALERT_RULES, MAX_RULES } from '@fmd/core/alerts/rules.js';
import { invalid } from '@fmd/core/errors.js';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { saveRule, useRules } from '../../hooks/useAlerts';
import { useOnline } from '../../hooks/useOnline';
import { usePreference } from '../../hooks/usePreference';
import { StackScreen } from '../../layout/StackScreen';
import { showToast } from '../../store/toasts';
import { Button, EmptyState, Panel, RuledRow } from '../primitives';
import { RuleForm } from './RuleForm';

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

/** What is typed stays as a draft on this device until it is saved. */
export function NewRule({ ric }) {
  const navigation = useNavigation();
  const online = useOnline();
  const { records: rules } = useRules();
  const [full] = useState(rules.length >= MAX_RULES);
  const [draft, setDraft] = usePreference('alertDraft', null);
  const fits = draft && (!ric || (draft.kind === 'price' && draft.ric === ric));
  const [resumed, setResumed] = useState(fits ? draft : null);

  async function save(values) {
    if (!online) throw invalid(OFFLINE);
    await saveRule(null, ALERT_RULES.parse(values));
    setDraft(null);
    // The Alerts tab shows the new rule; an instrument's screen does not.
    if (ric) showToast('Alert saved');
    if (navigation.canGoBack()) navigation.goBack();
  }
  function startOver() {
    setDraft(null);
    setResumed(null);
  }

  return (
    <StackScreen title="New alert">
      {full ? (
        <EmptyState icon={Bell} title="No room for another" note={ALERT_RULES.limitMessage} />
      ) : (
        <RuleForm
          key={resumed ? 'draft' : 'blank'}
          initial={resumed ?? { ...BLANK, ric }}
          saveLabel="Save alert"
          onChange={setDraft}
          onSave={save}
        >
          {resumed ? (
            <Panel>
              <RuledRow label="Your unsaved draft" last>
                <Button kind="secondary" label="Start over" onPress={startOver} />
              </RuledRow>
            </Panel>
          ) : null}
        </RuleForm>
      )}
    </StackScreen>
  );
}
