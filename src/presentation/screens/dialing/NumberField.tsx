import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dialFormSchema } from '../../../domain/dialing/dialing-forms';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import type { TextFieldProps } from '../../components/TextField';
import { ContactPickerSheet } from '../phonebook/ContactPickerSheet';

export function useNumberForm() {
  return useForm({ resolver: zodResolver(dialFormSchema), defaultValues: { number: '' } });
}

/** A number to call, typed or chosen from the phone book. */
export function NumberField({
  form,
  ...fieldProps
}: TextFieldProps & { form: ReturnType<typeof useNumberForm> }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <FormField
        {...fieldProps}
        form={form}
        name="number"
        icon="dialpad"
        inputMode="tel"
        control={
          <IconButton
            icon="contacts"
            color="primary"
            label={t('dialing.number.chooseContact')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <ContactPickerSheet
          onSelect={({ number }) => form.setValue('number', number, { shouldValidate: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
