import { watchlistName } from '@fmd/core/watchlists.js';
import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { watchlistActions } from '../../hooks/useWatchlists';
import { space } from '../../theme';
import { Button, Field, Sheet } from '../primitives';

const resolver = yupResolver(object({ name: watchlistName }));

export function NameForm({ name = '', submitLabel, onSubmit }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { name },
  });
  const submit = handleSubmit((values) =>
    onSubmit(values.name).catch(({ message }) => setError('name', { message })),
  );
  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <Field
            label="List name"
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submit}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button label={submitLabel} busy={formState.isSubmitting} onPress={submit} />
    </View>
  );
}

export const namingTitle = (list) => (list?.id ? 'Rename list' : 'New list');

/** Names a new list, or renames the one that `list.id` points to. */
export function ListNaming({ list, onClose, onCreated }) {
  async function save(name) {
    if (list.id) await watchlistActions.rename(list.id, name);
    else onCreated(await watchlistActions.create(name));
    onClose();
  }
  return <NameForm name={list.name} submitLabel={list.id ? 'Save' : 'Create'} onSubmit={save} />;
}

/** Hidden without a `list`. */
export const NameSheet = (props) => (
  <Sheet visible={Boolean(props.list)} title={namingTitle(props.list)} onClose={props.onClose}>
    <ListNaming {...props} />
  </Sheet>
);

const styles = StyleSheet.create({ form: { gap: space.md, paddingVertical: space.sm } });
