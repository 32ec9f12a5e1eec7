import { watchlistName } from '@fmd/core/watchlists.js';
import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { space } from '../../theme';
import { Button, Field } from '../primitives';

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

const styles = StyleSheet.create({ form: { gap: space.md, paddingVertical: space.sm } });
