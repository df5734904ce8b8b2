import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { dialFormSchema } from '../../../domain/dialing/dialing-forms';
import { FormField } from '../../components/FormField';
import type { TextFieldProps } from '../../components/TextField';
import { ContactPickerButton } from '../phonebook/ContactPickerButton';

export function useNumberForm() {
  return useForm({ resolver: zodResolver(dialFormSchema), defaultValues: { number: '' } });
}

/** A number to call, typed or chosen from the phone book. */
export function NumberField({
  form,
  ...fieldProps
}: TextFieldProps & { form: ReturnType<typeof useNumberForm> }) {
  return (
    <FormField
      {...fieldProps}
      form={form}
      name="number"
      icon="dialpad"
      inputMode="tel"
      control={
        <ContactPickerButton
          onSelect={number => form.setValue('number', number, { shouldValidate: true })}
        />
      }
    />
  );
}
