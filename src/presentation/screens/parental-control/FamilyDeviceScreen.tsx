import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { ActionButton } from '../../components/ActionButton';
import { CardTitle } from '../../components/CardTitle';
import { HeaderCard } from '../../components/HeaderCard';
import { MissingDeviceView } from '../../components/MissingDeviceView';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useIsOffline } from '../../hooks/useConnectionState';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceIcon } from '../network/DeviceIcon';
import { AccessBadge, TONE_BY_STATE } from './AccessBadge';
import { DeviceProfileRow } from './DeviceProfileRow';
import { InternetSwitch } from './InternetSwitch';
import { TimeUsageBar } from './TimeUsageBar';
import { useExtraTime } from './useExtraTime';
import { useDeviceAccess, useFamily } from './useFamily';

function DeviceDetails({ device, profiles }: { device: FamilyDevice; profiles: ProfileSummary[] }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const profile = profiles.find(({ id }) => id === device.filterProfileId);
  const { usages, isUsageLoading, hasTimeLimit, getState } = useDeviceAccess(profile, [device]);
  const extraTime = useExtraTime();
  const [usage] = usages;
  const state = getState(device);
  const tone = TONE_BY_STATE[state];

  return (
    <>
      <HeaderCard
        leading={<DeviceIcon device={device} tone={tone} size={56} />}
        title={device.name}
        subtitle={device.ip}
        trailing={<AccessBadge state={state} />}
      />
      {state !== 'online' && <NoticeCard tone={tone} message={t(`family.reasons.${state}`)} />}
      {hasTimeLimit && (
        <SurfaceCard>
          <CardTitle title={t('family.usage.title')} />
          {(usage || isUsageLoading) && <TimeUsageBar usage={usage} />}
          <ActionButton
            variant="tinted"
            icon="more-time"
            label={extraTime.label}
            isDisabled={isOffline || !device.ip}
            isLoading={extraTime.isPending}
            onPress={() => extraTime.grant.mutate([device])}
          />
        </SurfaceCard>
      )}
      <RowGroup>
        <SettingsRow
          icon="public"
          title={t('family.devices.internet')}
          subtitle={device.ip ? undefined : t('family.devices.noAddress')}
          control={<InternetSwitch device={device} />}
        />
        <DeviceProfileRow device={device} profiles={profiles} />
      </RowGroup>
      {extraTime.sheets}
    </>
  );
}

export function FamilyDeviceScreen({ route }: ScreenProps<'FamilyDevice'>) {
  const { t } = useTranslation();
  const { profiles, devices, refreshScreen } = useFamily();
  const device = devices.data?.find(({ mac }) => mac === route.params.mac);

  return (
    <StackScreen title={t('common.device')}>
      <ScrollContent onRefresh={refreshScreen}>
        <QueryContent query={devices} rowCount={3}>
          {() =>
            device ? (
              <DeviceDetails device={device} profiles={profiles.data ?? []} />
            ) : (
              <MissingDeviceView />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
