import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { useCallerName } from '../../hooks/useCallerName';
import { useFormat } from '../../hooks/useFormat';
import { ContactPickerSheet } from '../phonebook/ContactPickerSheet';
import type { FaxComposer } from './useFaxComposer';

export function RecipientField({ form }: Pick<FaxComposer, 'form'>) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const findName = useCallerName();
  const enteredNumber = useWatch({ control: form.control, name: 'number' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectContact({ number }: { number: string }) {
    form.setValue('number', formatPhoneNumber(number), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormField
        form={form}
        name="number"
        icon="fax"
        label={t('fax.compose.to')}
        placeholder={t('fax.compose.numberPlaceholder')}
        hint={findName(enteredNumber)}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        control={
          <IconButton
            icon="contacts"
            color="primary"
            label={t('fax.compose.chooseContact')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <ContactPickerSheet onSelect={selectContact} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
