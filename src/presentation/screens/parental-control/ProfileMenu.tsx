import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuButton } from '../../components/MenuButton';
import { useIsOffline } from '../../hooks/useConnectionState';
import { RenameProfileSheet } from './RenameProfileSheet';

export function ProfileMenu({
  profile,
  onDelete,
}: {
  profile: ProfileSummary;
  onDelete: () => void;
}) {
  const { t } = useTranslation();
  const disabledReason = useIsOffline() ? t('common.needsConnection') : undefined;
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <MenuButton
        title={profile.name}
        items={[
          {
            icon: 'edit',
            label: t('family.profile.rename'),
            disabledReason,
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'delete',
            label: t('family.profile.deletion.action'),
            isDestructive: true,
            disabledReason,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'rename' && <RenameProfileSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          icon="delete"
          title={t('common.deleteNamed', { name: profile.name })}
          message={t('family.profile.deletion.message')}
          confirmLabel={t('family.profile.deletion.action')}
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
