import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Field } from './Field';

export function WordsField({
  name,
  ...props
}: TextFieldProps & { name: 'title' | 'notes' | 'name' }): ReactNode {
  const { field, fieldState } = useController<Record<typeof name, string>>({ name });
  return (
    <Field name={name}>
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        {...props}
      />
    </Field>
  );
}
