import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { Field } from '../primitives';
import { StepButtons } from './StepButtons';

/**
 * One field and its buttons. A refusal from `onSubmit` shows under the field, which `once` also
 * empties. `children` go between the two.
 */
export function SignInStep({
  name,
  schema,
  initial = '',
  once,
  action = 'Sign in',
  onSubmit,
  onBack,
  Input = Field,
  children,
  ...input
}) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { [name]: initial },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ name, control: form.control });
  const { isSubmitting } = form.formState;

  function showRefusal({ reason, message }) {
    if (once && reason === 'credentials') form.setValue(name, '');
    form.setError(name, { message });
  }

  function type(text) {
    form.clearErrors(name);
    field.onChange(text);
  }

  const send = form.handleSubmit((values) => onSubmit(values).catch(showRefusal));
  const submit = () => isSubmitting || send();

  return (
    <>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        value={field.value}
        onChangeText={type}
        onSubmitEditing={submit}
        error={fieldState.error?.message}
        {...input}
      />
      {children}
      <StepButtons onBack={onBack} label={action} busy={isSubmitting} onPress={submit} />
    </>
  );
}
