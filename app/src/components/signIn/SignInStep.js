import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, Field } from '../primitives';

/** One field and its buttons. A refusal from `onSubmit` shows under the field. */
export function SignInStep({
  name,
  schema,
  initial = '',
  action,
  onSubmit,
  onBack,
  Input = Field,
  ...input
}) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { [name]: initial } });
  const { field, fieldState } = useController({ name, control: form.control });
  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch(({ message }) => form.setError(name, { message })),
  );

  return (
    <>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        error={fieldState.error?.message}
        {...input}
      />
      <View style={styles.buttons}>
        {onBack ? <Button kind="secondary" label="Back" onPress={onBack} /> : <View />}
        <Button label={action} busy={form.formState.isSubmitting} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
