import { useTranslation } from 'react-i18next';
import { hasCapability, type SmartDevice } from '../../../domain/smart-home/smart-device';
import { toggleFavoriteDevice } from '../../../infrastructure/queries/smart-devices.query';
import { IconButton } from '../../components/IconButton';
import { MissingDeviceView } from '../../components/MissingDeviceView';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceListRow } from './DeviceListRow';
import { DeviceOverview } from './DeviceOverview';
import { DeviceProperties } from './DeviceProperties';
import { EnergySection } from './EnergySection';
import { TemperatureCard } from './TemperatureCard';
import {
  useDeviceControl,
  useFavoriteAins,
  useSmartDevices,
  type DeviceControl,
} from './useSmartDevices';

function FavoriteButton({ ain }: { ain: string }) {
  const { t } = useTranslation();
  const isFavorite = useFavoriteAins().includes(ain);
  const toggling = useRouterMutation(toggleFavoriteDevice);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-border'}
      color={isFavorite ? 'primary' : 'text'}
      label={t(isFavorite ? 'smartHome.favorite.remove' : 'smartHome.favorite.add')}
      onPress={() => toggling.mutate(ain)}
    />
  );
}

function DeviceDetails({ control, devices }: { control: DeviceControl; devices: SmartDevice[] }) {
  const { t } = useTranslation();
  const { device } = control;
  const members = devices.filter(({ ain }) => device.memberAins?.includes(ain));
  return (
    <>
      <DeviceOverview {...control} />
      {hasCapability(device, 'energy') && <EnergySection device={device} />}
      {hasCapability(device, 'temperature') && <TemperatureCard ain={device.ain} />}
      {members.length > 0 && (
        <>
          <SectionTitle variant="label" title={t('smartHome.details.members')} />
          <RowGroup>
            {members.map(member => (
              <DeviceListRow key={member.ain} device={member} hasChevron />
            ))}
          </RowGroup>
        </>
      )}
      {!device.memberAins && <DeviceProperties device={device} />}
    </>
  );
}

export function SmartDeviceScreen({ route, navigation }: ScreenProps<'SmartDevice'>) {
  const { t } = useTranslation();
  const query = useSmartDevices();
  const control = useDeviceControl(route.params.ain);
  const refreshScreen = useScreenRefresh();

  return (
    <StackScreen
      title={control?.device.name ?? t('common.device')}
      action={control && <FavoriteButton ain={route.params.ain} />}
    >
      <ScrollContent onRefresh={refreshScreen}>
        <QueryContent query={query} rowCount={3}>
          {devices =>
            control ? (
              <DeviceDetails control={control} devices={devices} />
            ) : (
              <MissingDeviceView
                action={{
                  label: t('smartHome.noMatches.action'),
                  onPress: () => navigation.popTo('SmartHome'),
                }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
