import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { useCallerName } from '../../hooks/useCallerName';
import { ContactPickerButton } from '../phonebook/ContactPickerButton';
import type { FaxComposer } from './useFaxComposer';

export function RecipientField({ form }: Pick<FaxComposer, 'form'>) {
  const { t } = useTranslation();
  const findName = useCallerName();
  const enteredNumber = useWatch({ control: form.control, name: 'number' });

  return (
    <FormField
      form={form}
      name="number"
      icon="fax"
      label={t('fax.compose.to')}
      placeholder={t('fax.compose.numberPlaceholder')}
      hint={findName(enteredNumber)}
      inputMode="tel"
      autoComplete="off"
      enterKeyHint="done"
      control={
        <ContactPickerButton
          onSelect={number =>
            form.setValue('number', number, { shouldDirty: true, shouldValidate: true })
          }
        />
      }
    />
  );
}
