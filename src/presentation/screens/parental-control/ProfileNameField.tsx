import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileNameFormSchema } from '../../../domain/parental-control/profile';
import { FormField } from '../../components/FormField';
import { PERSON_NAME_INPUT } from '../../components/TextField';

export function useProfileNameForm(name = '') {
  return useForm({ resolver: zodResolver(profileNameFormSchema), defaultValues: { name } });
}

export function ProfileNameField({ form }: { form: ReturnType<typeof useProfileNameForm> }) {
  const { t } = useTranslation();
  return <FormField {...PERSON_NAME_INPUT} form={form} name="name" label={t('common.name')} />;
}
