import { useTranslation } from 'react-i18next';
import { getCallthroughStatus } from '../../../domain/dialing/callthrough';
import { isEmergencyNumber, isRouterCode } from '../../../domain/dialing/dial-string';
import { MenuSheet } from '../../components/MenuSheet';
import { useCallthroughConfig } from '../../hooks/useCallthroughConfig';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useDialing } from '../../hooks/useDialing';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';

interface CallOptionsSheetProps {
  number: string;
  name?: string;
  onClose: () => void;
}

/** The three ways to call a number: from this phone, by callthrough, and from a home phone. */
export function CallOptionsSheet({ number, name, onClose }: CallOptionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formattedNumber = useFormat().formatPhoneNumber(number);
  const { callDirectly, callThrough } = useDialing();
  const callthroughStatus = getCallthroughStatus(useCallthroughConfig());
  const isOffline = useIsOffline();

  return (
    <MenuSheet
      title={t('dialing.options.title', { callee: name || formattedNumber })}
      message={name ? formattedNumber : undefined}
      onClose={onClose}
      items={[
        {
          icon: 'smartphone',
          label: t('dialing.options.direct'),
          description: t('dialing.options.showsMobile'),
          disabledReason: isRouterCode(number) ? t('errors.internalNumber') : undefined,
          onPress: () => callDirectly(number),
        },
        {
          icon: 'dialpad',
          label: t('dialing.callthrough.title'),
          description: t(`dialing.callthrough.status.${callthroughStatus}`),
          disabledReason: isEmergencyNumber(number) ? t('dialing.options.emergency') : undefined,
          onPress: () => callThrough(number),
        },
        {
          icon: 'ring-volume',
          label: t('dialing.helper.title'),
          description: t('dialing.options.routerDials'),
          disabledReason: isOffline ? t('common.needsConnection') : undefined,
          onPress: () => navigation.navigate('DialHelper', { number, name }),
        },
      ]}
    />
  );
}
