import { Controller, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NUMBER_COUNT, type ContactFormValues } from '../../../domain/phonebook/contact-form';
import { NUMBER_TYPES, type NumberType } from '../../../domain/phonebook/phonebook';
import { ActionButton } from '../../components/ActionButton';
import { FilterTabs } from '../../components/FilterTabs';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { NoticeCard } from '../../components/NoticeCard';
import { SurfaceCard } from '../../components/SurfaceCard';
import { VERBATIM_INPUT } from '../../components/TextField';
import { SPACING } from '../../constants/theme';

/** One card for each number of the contact form, and the button that adds another. */
export function ContactNumberFields({ form }: { form: UseFormReturn<ContactFormValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'numbers' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <SurfaceCard key={id} style={styles.card}>
          <FormField
            {...VERBATIM_INPUT}
            form={form}
            name={`numbers.${index}.number`}
            label={t('phonebook.form.number', { position: index + 1 })}
            icon="call"
            inputMode="tel"
            control={
              fields.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  color="error"
                  label={t('phonebook.form.removeNumber', { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <Controller
            control={form.control}
            name={`numbers.${index}.type`}
            render={({ field }) => (
              <FilterTabs
                values={NUMBER_TYPES}
                selectedValue={field.value}
                getLabel={(type: NumberType) => t(`phonebook.numberTypes.${type}`)}
                onSelect={field.onChange}
              />
            )}
          />
        </SurfaceCard>
      ))}
      {fields.length < MAX_NUMBER_COUNT ? (
        <ActionButton
          variant="text"
          icon="add"
          label={t('phonebook.form.addNumber')}
          onPress={() => append({ number: '', type: 'mobile' })}
        />
      ) : (
        <NoticeCard message={t('phonebook.form.numberLimit', { count: MAX_NUMBER_COUNT })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: SPACING.sm } });
