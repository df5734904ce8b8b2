import { useTranslation } from 'react-i18next';
import { listEnabledRadios } from '../../../domain/network/wifi-band';
import type { WpsResult } from '../../../domain/network/wps';
import { wifiQuery } from '../../../infrastructure/queries/wifi.query';
import { cancelWps, enableAndStartWps, startWps } from '../../../infrastructure/queries/wps.query';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyView } from '../../components/EmptyView';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import { NumberedSteps } from '../../components/NumberedSteps';
import { RefreshErrorNotice } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import type { Tone } from '../../constants/theme';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useCachedRouterData } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';
import { useWpsSession } from './useWpsSession';
import { WpsCountdown } from './WpsCountdown';

const RESULT_BADGES: Record<WpsResult, { icon: IconName; tone: Tone }> = {
  success: { icon: 'check', tone: 'success' },
  timeout: { icon: 'timer-off', tone: 'warning' },
  aborted: { icon: 'close', tone: 'warning' },
  failed: { icon: 'error-outline', tone: 'error' },
  disabled: { icon: 'block', tone: 'neutral' },
  ended: { icon: 'timer-off', tone: 'neutral' },
};

/** Shows the result of the last attempt, or else what WPS is for. */
function WpsSummary({ result }: { result: WpsResult | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!result) {
    return (
      <EmptyView
        icon="wifi-protected-setup"
        tone="success"
        title={t('network.wps.heading')}
        message={t('network.wps.intro')}
      />
    );
  }
  const showDevices = {
    label: t('network.wps.showDevices'),
    onPress: () => navigation.navigate('NetworkDevices'),
  };
  return (
    <EmptyView
      {...RESULT_BADGES[result]}
      title={t(`network.wps.results.${result}.title`)}
      message={t(`network.wps.results.${result}.message`)}
      action={result === 'success' || result === 'ended' ? showDevices : undefined}
    />
  );
}

export function WpsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const bands = useCachedRouterData(wifiQuery);
  const isWifiOff = bands !== undefined && listEnabledRadios(bands).length === 0;
  const { isRunning, remainingSec, result, sync } = useWpsSession();
  const start = useRouterMutation(startWps);
  const enableAndStart = useRouterMutation(enableAndStartWps);
  const cancel = useRouterMutation(cancelWps);
  const pairingSteps = [t('network.wps.deviceStep'), t('network.wps.resultStep')];

  const footer = isRunning ? (
    <ActionButton
      label={t('network.wps.cancel')}
      variant="tinted"
      tone="error"
      isDisabled={isOffline}
      isLoading={cancel.isPending}
      onPress={cancel.mutate}
    />
  ) : (
    <ActionButton
      label={t('network.wps.start')}
      isDisabled={isOffline || isWifiOff}
      isLoading={start.isPending || enableAndStart.isPending}
      onPress={start.mutate}
    />
  );

  return (
    <StackScreen title={t('network.wps.title')} footer={footer}>
      <ScrollContent>
        {isWifiOff && <NoticeCard icon="wifi-off" message={t('network.wifi.needsRadio')} />}
        {isRunning && <RefreshErrorNotice query={sync} />}
        {isRunning ? <WpsCountdown remainingSec={remainingSec} /> : <WpsSummary result={result} />}
        {result !== 'success' && (
          <SurfaceCard>
            <NumberedSteps
              steps={isRunning ? pairingSteps : [t('network.wps.startStep'), ...pairingSteps]}
            />
          </SurfaceCard>
        )}
      </ScrollContent>
      {start.data === 'disabled' && (
        <ConfirmSheet
          icon="wifi-protected-setup"
          tone="primary"
          title={t('network.wps.enable.title')}
          message={t('network.wps.enable.message')}
          confirmLabel={t('network.wps.enable.confirm')}
          onConfirm={enableAndStart.mutate}
          onClose={start.reset}
        />
      )}
    </StackScreen>
  );
}
