import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { listProfileDevices } from '../../../domain/parental-control/family-device';
import {
  findChanges,
  UNRESTRICTED_PROFILE_ID,
  type ProfileChanges,
} from '../../../domain/parental-control/profile';
import {
  createProfileSettingsQuery,
  removeProfile,
  saveProfileChanges,
} from '../../../infrastructure/queries/profiles.query';
import { EmptyView } from '../../components/EmptyView';
import { FormScreen } from '../../components/FormScreen';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryContent } from '../../components/QueryContent';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileDevices } from './ProfileDevices';
import { ProfileMenu } from './ProfileMenu';
import { ProfileRules } from './ProfileRules';
import { RouterPageNotice } from './RouterPageNotice';
import { useFamily } from './useFamily';
import { useFamilyFormat } from './useFamilyFormat';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const isOffline = useIsOffline();
  const { profiles, devices, refreshScreen } = useFamily();
  const profile = profiles.data?.find(({ id }) => id === profileId);
  const hasRules = profile !== undefined && profileId !== UNRESTRICTED_PROFILE_ID;
  const settings = useRouterQuery(createProfileSettingsQuery(profileId), { isEnabled: hasRules });
  const isEditable = hasRules && settings.data?.timePlan !== undefined;

  // Only the edited fields are state, so a refresh updates all the others.
  const [edits, setEdits] = useState<ProfileChanges>({});
  const changes = settings.data ? findChanges(settings.data, edits) : {};
  const isDirty = isEditable && Object.keys(changes).length > 0;
  const save = useRouterMutation(saveProfileChanges, {
    successMessage: t('family.profile.saved'),
    showsErrorInline: true,
  });
  const deletion = useRouterMutation(removeProfile, {
    successMessage: t('family.profile.deletion.done'),
  });

  function renderRules(currentSettings: ProfileChanges | null) {
    const shownSettings = currentSettings ?? (profile?.timePlan && { timePlan: profile.timePlan });
    return (
      <>
        {!isEditable && <RouterPageNotice message={t('family.profile.editingUnavailable')} />}
        {shownSettings && (
          <ProfileRules
            settings={{ ...shownSettings, ...changes }}
            isReadOnly={!isEditable || isOffline}
            onChange={nextEdits => setEdits({ ...edits, ...nextEdits })}
          />
        )}
      </>
    );
  }

  return (
    <FormScreen
      title={profile ? formatProfileName(profile) : t('family.profile.title')}
      action={
        isEditable &&
        profile.kind === 'personal' && (
          <ProfileMenu profile={profile} onDelete={() => deletion.mutate(profileId)} />
        )
      }
      submitButton={{
        isDisabled: !isDirty,
        isLoading: save.isPending || deletion.isPending,
        onPress: () => save.mutate({ profileId, changes }),
      }}
      hidesFooter={!isEditable}
      error={save.error}
      isDirty={isDirty}
      isComplete={save.isSuccess || deletion.isSuccess}
      onRefresh={refreshScreen}
    >
      {!profile && (
        <EmptyView
          icon="person-off"
          title={t('family.profile.missing')}
          message={t('family.removedOnRouter')}
        />
      )}
      {profile && profile.kind !== 'personal' && (
        <NoticeCard message={t(`family.builtIn.${profile.kind}.description`)} />
      )}
      {hasRules &&
        (!settings.data && hasErrorCode(settings.error, 'unexpectedProfileForm') ? (
          renderRules(null)
        ) : (
          <QueryContent query={settings} rowCount={4}>
            {renderRules}
          </QueryContent>
        ))}
      {profile && devices.data && (
        <ProfileDevices profile={profile} devices={listProfileDevices(devices.data, profileId)} />
      )}
    </FormScreen>
  );
}
