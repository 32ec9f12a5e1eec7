import { StyleSheet } from 'react-native';
import { setSetting, useSettings } from '../../hooks/useSettings';
import { showToast } from '../../store/toasts';
import { space } from '../../theme';
import { Panel, Pills, Text } from '../primitives';

/** A group for the setting `name`. The chosen option's `note` says what it does. */
export function SettingChoice({ title, icon, name, options }) {
  const value = useSettings()[name];
  const note = options.find((option) => option.value === value)?.note;
  const choose = (next) => setSetting(name, next).catch((error) => showToast(error.message));
  return (
    <Panel title={title} icon={icon}>
      <Pills
        label={title}
        ground="panel"
        options={options}
        value={value}
        onChange={choose}
        contentStyle={styles.flush}
      />
      {note ? (
        <Text variant="note" tone="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0 },
  note: { paddingBottom: space.sm },
});
