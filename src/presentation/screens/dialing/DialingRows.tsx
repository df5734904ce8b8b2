import { useTranslation } from 'react-i18next';
import { getCallthroughStatus } from '../../../domain/dialing/callthrough';
import { SettingsRow } from '../../components/SettingsRow';
import { useCallthroughConfig } from '../../hooks/useCallthroughConfig';
import { useAppNavigation } from '../../navigation/routes';

export function DialNumberRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="call"
      tone="success"
      title={t('dialing.number.title')}
      subtitle={t('dialing.number.subtitle')}
      onPress={() => navigation.navigate('DialNumber')}
    />
  );
}

export function CallthroughRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = getCallthroughStatus(useCallthroughConfig());
  return (
    <SettingsRow
      icon="dialpad"
      title={t('dialing.callthrough.title')}
      subtitle={t(`dialing.callthrough.status.${status}`)}
      onPress={() => navigation.navigate('Callthrough')}
    />
  );
}
