import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTariffStore } from '../../../data/store/smart-home.store';
import { tariffFormSchema } from '../../../domain/smart-home/tariff';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { ErrorNotice } from '../../components/NoticeCard';
import { useRouterMutation } from '../../hooks/useAppMutation';

interface TariffSheetProps {
  eurosPerKwh: number | null;
  onClose: () => void;
}

export function TariffSheet({ eurosPerKwh, onClose }: TariffSheetProps) {
  const { t, i18n } = useTranslation();
  const form = useForm({
    resolver: zodResolver(tariffFormSchema),
    defaultValues: {
      eurosPerKwh:
        eurosPerKwh?.toLocaleString(i18n.language, {
          minimumFractionDigits: 2,
          maximumFractionDigits: 6,
        }) ?? '',
    },
  });
  const saving = useRouterMutation(
    (app, routerId, tariff: number | null) =>
      getTariffStore(app.storage, routerId).update(() => tariff),
    { showsErrorInline: true, onSuccess: onClose },
  );
  const submitForm = () => void form.handleSubmit(values => saving.mutate(values.eurosPerKwh))();

  return (
    <BottomSheet
      title={t('smartHome.tariff.title')}
      message={t('smartHome.tariff.message')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="eurosPerKwh"
        icon="euro"
        label={t('smartHome.tariff.label')}
        placeholder={t('smartHome.tariff.placeholder')}
        hint={t('smartHome.tariff.hint')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={saving.error} />
      <ActionButton label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />
    </BottomSheet>
  );
}
