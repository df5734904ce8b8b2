import { useTranslation } from 'react-i18next';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import { internetQuery } from '../../../infrastructure/queries/internet.query';
import { wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { BusiestDevicesSection } from './BusiestDevicesSection';
import { InternetCard } from './InternetCard';
import { NetworkActions } from './NetworkActions';
import { STATUS_POLLING } from './useMonitoredDevices';
import { WifiSection } from './WifiSection';

/** Each section reads its own data, so a reply renders only the section that shows it. */
export function NetworkScreen({ navigation }: ScreenProps<'Network'>) {
  const { t } = useTranslation();
  const refreshScreen = useScreenRefresh();
  const internet = useRouterQuery(internetQuery, STATUS_POLLING);
  const wifi = useRouterQuery(wifiQuery, STATUS_POLLING);
  const hosts = useRouterQuery(hostsQuery);
  const hasOnlyErrors = [internet, wifi, hosts].every(query => query.isLoadingError);

  return (
    <TabScreen
      title={t('network.title')}
      actions={
        <IconButton
          icon="search"
          label={t('network.devices.search')}
          onPress={() => navigation.navigate('NetworkDevices', { focusesSearch: true })}
        />
      }
    >
      <ScrollContent onRefresh={refreshScreen}>
        {hasOnlyErrors ? (
          <ErrorView
            error={hosts.error}
            isRetrying={wifi.isFetching}
            onRetry={() => void refreshScreen()}
          />
        ) : (
          <>
            <InternetCard />
            <NetworkActions />
            <WifiSection />
            <BusiestDevicesSection />
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
