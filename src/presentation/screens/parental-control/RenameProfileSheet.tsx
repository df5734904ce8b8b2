import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  profileNameFormSchema,
  type ProfileSummary,
} from '../../../domain/parental-control/profile';
import { describeError } from '../../../i18n/describe-error';
import { saveProfileChanges } from '../../../infrastructure/queries/profiles.query';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { useRouterMutation } from '../../hooks/useAppMutation';

export function RenameProfileSheet({
  profile,
  onClose,
}: {
  profile: ProfileSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(profileNameFormSchema),
    defaultValues: { name: profile.name },
  });
  const save = useRouterMutation(saveProfileChanges, {
    showsErrorInline: true,
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit(changes => save.mutate({ profileId: profile.id, changes }));

  return (
    <BottomSheet title={t('family.profile.rename')} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label={t('family.profile.name')}
        icon="person"
        autoCapitalize="words"
        autoCorrect={false}
        error={save.error ? describeError(t, save.error) : undefined}
      />
      <ActionButton
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={() => void submitForm()}
      />
    </BottomSheet>
  );
}
