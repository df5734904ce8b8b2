import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { NoticeCard } from '../../components/NoticeCard';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useCallMonitor } from './useCallMonitor';

/** How to open the router's call monitor port. */
export function MonitorSetupCard() {
  const { t } = useTranslation('translation', { keyPrefix: 'callMonitor.setup' });
  const monitor = useCallMonitor();
  const check = useAppMutation(() => monitor.reconnect());
  return (
    <SurfaceCard>
      <AppText variant="subheading" role="heading">
        {t('title')}
      </AppText>
      <AppText color="secondaryText">{t('message')}</AppText>
      <NumberedSteps steps={[t('pickUp'), t('dial'), t('hangUp')]} />
      <AppText variant="detail" color="secondaryText">
        {t('privacy')}
      </AppText>
      {check.isSuccess && <NoticeCard tone="warning" message={t('stillOff')} />}
      <ActionButton
        variant="tinted"
        label={t('check')}
        isLoading={check.isPending}
        onPress={check.mutate}
      />
    </SurfaceCard>
  );
}
