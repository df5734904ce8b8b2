import { useTranslation } from 'react-i18next';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { saveProfileChanges } from '../../../infrastructure/queries/profiles.query';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ErrorNotice } from '../../components/NoticeCard';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { ProfileNameField, useProfileNameForm } from './ProfileNameField';

export function RenameProfileSheet({
  profile,
  onClose,
}: {
  profile: ProfileSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useProfileNameForm(profile.name);
  const save = useRouterMutation(saveProfileChanges, {
    showsErrorInline: true,
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit(changes => save.mutate({ profileId: profile.id, changes }));

  return (
    <BottomSheet title={t('family.profile.rename')} onClose={onClose}>
      <ProfileNameField form={form} />
      <ErrorNotice error={save.error} />
      <ActionButton
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={() => void submitForm()}
      />
    </BottomSheet>
  );
}
