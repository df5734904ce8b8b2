import { useTranslation } from 'react-i18next';
import {
  listProfileDevices,
  type FamilyDevice,
} from '../../../domain/parental-control/family-device';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TabScreen } from '../../components/TabScreen';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useAppNavigation } from '../../navigation/routes';
import { FamilyEntryRows } from './FamilyEntryRows';
import { ICON_BY_PROFILE_KIND } from './profile-icons';
import { ProfileCard } from './ProfileCard';
import { useFamily } from './useFamily';
import { useFamilyFormat } from './useFamilyFormat';

function BuiltInProfiles({
  profiles,
  devices,
}: {
  profiles: ProfileSummary[];
  devices: FamilyDevice[];
}) {
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle variant="label" title={t('family.builtIn.title')} />
      <RowGroup>
        {profiles
          .filter(({ kind }) => kind !== 'personal')
          .map(profile => (
            <SettingsRow
              key={profile.id}
              icon={ICON_BY_PROFILE_KIND[profile.kind]}
              tone="neutral"
              title={formatProfileName(profile)}
              subtitle={t('common.deviceCount', {
                count: listProfileDevices(devices, profile.id).length,
              })}
              onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function FamilyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profiles, devices, refreshScreen } = useFamily();
  const error = profiles.error ?? devices.error;
  // Reading `isFetching` subscribes the screen to each poll, so it is read only for a retry.
  const status = {
    error,
    isFetching: error !== null && profiles.isFetching,
    refetch: refreshScreen,
  };
  const personalProfiles = profiles.data?.filter(({ kind }) => kind === 'personal');
  const createAction = {
    label: t('family.profile.create'),
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('NewProfile'),
  };

  return (
    <TabScreen title={t('family.title')} actions={<IconButton icon="add" {...createAction} />}>
      <ScrollContent onRefresh={refreshScreen}>
        {personalProfiles && devices.data ? (
          <>
            <RefreshErrorNotice query={status} />
            {personalProfiles.map(profile => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                devices={listProfileDevices(devices.data, profile.id)}
              />
            ))}
            {personalProfiles.length === 0 && (
              <SurfaceCard>
                <EmptyView
                  icon="family-restroom"
                  tone="primary"
                  title={t('family.empty.title')}
                  message={t('family.empty.message')}
                  action={{ ...createAction, label: t('family.empty.action') }}
                />
              </SurfaceCard>
            )}
          </>
        ) : (
          <QueryPlaceholder query={status} />
        )}
        {devices.data && !profiles.isPending && (
          <FamilyEntryRows devices={devices.data} isReadyToFetch={devices.isFetched} />
        )}
        {profiles.data && devices.data && (
          <BuiltInProfiles profiles={profiles.data} devices={devices.data} />
        )}
      </ScrollContent>
    </TabScreen>
  );
}
