import type { ReactNode } from 'react';
import { Controller, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';
import type { Form } from './form';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  form: Form<Values, Parsed>;
  name: Path<Values>;
  /** Corrects text as it is typed or pasted. */
  tidy?: (text: string) => string;
  /** The return key sends the form. */
  submits?: boolean;
}

export function FormText<Values extends FieldValues, Parsed>({
  form,
  name,
  tidy = String,
  submits,
  ...props
}: Props<Values, Parsed>): ReactNode {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          value={value ?? ''}
          onChangeText={(text) => onChange(tidy(text))}
          onBlur={onBlur}
          error={fieldState.error?.message}
          {...(submits && { enterKeyHint: 'done', onSubmitEditing: () => void form.submit() })}
          {...props}
        />
      )}
    />
  );
}
