import type { ParseKeys } from 'i18next';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text while it is typed, as an input mask does. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to a form whose validation messages are translation keys. */
export function FormField<Values extends FieldValues, Output>({
  form,
  name,
  error,
  formatText = text => text,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const messageKey = fieldState.error?.message as ParseKeys | undefined;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={messageKey ? t(messageKey) : error}
      onChangeText={text => field.onChange(formatText(text))}
      onBlur={field.onBlur}
    />
  );
}
