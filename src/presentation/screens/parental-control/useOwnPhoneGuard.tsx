import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { checkIncludesOwnPhone } from '../../../infrastructure/services/parental-control/device-access.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppMutation } from '../../hooks/useAppMutation';

/** `requestBlock` calls `onBlock`, after a confirmation if one of its devices is this phone. */
export function useOwnPhoneGuard(onBlock: () => void) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const check = useAppMutation(checkIncludesOwnPhone, {
    onSuccess: includesOwnPhone => (includesOwnPhone ? setIsConfirming(true) : onBlock()),
  });

  return {
    requestBlock: (devices: FamilyDevice[]) => check.mutate(devices),
    sheet: isConfirming && (
      <ConfirmSheet
        icon="phonelink-erase"
        title={t('family.ownPhone.title')}
        message={t('family.ownPhone.message')}
        confirmLabel={t('family.ownPhone.confirm')}
        onConfirm={onBlock}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
