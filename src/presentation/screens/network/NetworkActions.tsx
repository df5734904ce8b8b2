import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  reconnectInternet,
  restartRouter,
  type ReconnectResult,
} from '../../../infrastructure/services/network/router-control.service';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { NoticeCard } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { useActiveRouter } from '../../hooks/useApp';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { formatClock, joinDetails } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useWpsSession } from './useWpsSession';

/** A component of its own, so that the countdown renders only this tile each second. */
function WpsTile() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { remainingSec } = useWpsSession();
  return (
    <ActionTile
      icon="wifi-protected-setup"
      tone="success"
      label={joinDetails(t('network.wps.tile'), remainingSec > 0 && formatClock(remainingSec))}
      onPress={() => navigation.navigate('Wps')}
    />
  );
}

function ReconnectNotice({ result, onClose }: { result: ReconnectResult; onClose: () => void }) {
  const { t } = useTranslation();
  const { address, previousAddress } = result;
  const messageKey = address === previousAddress ? 'sameAddress' : 'newAddress';
  return (
    <NoticeCard
      icon="check-circle"
      tone="success"
      title={t('network.reconnect.done')}
      message={
        address
          ? t(`network.reconnect.${messageKey}`, { address })
          : t('network.internet.noAddress')
      }
      action={{ label: t('common.close'), onPress: onClose }}
    />
  );
}

export function NetworkActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useActiveRouter();
  const [openSheet, setOpenSheet] = useState<'reconnect' | 'restart'>();
  const reconnect = useRouterMutation(reconnectInternet);
  const restart = useRouterMutation(restartRouter);
  const isDisabled = useIsOffline() || reconnect.isPending || restart.isPending;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ActionTileRow>
        <ActionTile
          icon="qr-code-2"
          label={t('network.guest.tile')}
          onPress={() => navigation.navigate('GuestAccess')}
        />
        <WpsTile />
        <ActionTile
          icon="sync"
          tone="warning"
          label={t('network.reconnect.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('reconnect')}
        />
        <ActionTile
          icon="restart-alt"
          tone="error"
          label={t('network.restart.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('restart')}
        />
      </ActionTileRow>
      {restart.isPending && <ProgressLabel label={t('network.restart.running')} />}
      {reconnect.isPending && <ProgressLabel label={t('network.reconnect.running')} />}
      {reconnect.data && <ReconnectNotice result={reconnect.data} onClose={reconnect.reset} />}
      {openSheet === 'reconnect' && (
        <ConfirmSheet
          icon="sync"
          tone="warning"
          title={t('network.reconnect.title')}
          message={t('network.reconnect.message')}
          confirmLabel={t('network.reconnect.confirm')}
          onConfirm={reconnect.mutate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'restart' && (
        <ConfirmSheet
          icon="restart-alt"
          title={t('network.restart.title', { name })}
          message={t('network.restart.message')}
          confirmLabel={t('network.restart.confirm')}
          onConfirm={() => restart.mutate(undefined, { onSuccess: reconnect.reset })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
