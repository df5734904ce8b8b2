import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useCallMonitor } from './useCallMonitor';

/** Tinted while a call is in progress. */
export function CallMonitorButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLiveCall = useStore(
    useCallMonitor().state,
    ({ status, calls }) => status === 'connected' && calls.length > 0,
  );
  return (
    <IconButton
      icon={hasLiveCall ? 'phone-in-talk' : 'ring-volume'}
      label={t('callMonitor.title')}
      isTinted={hasLiveCall}
      onPress={() => navigation.navigate('CallMonitor')}
    />
  );
}
