import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fax } from '../../../domain/fax/fax';
import { removeFax } from '../../../infrastructure/services/fax/fax-archive.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppMutation } from '../../hooks/useAppMutation';

interface RemoveFaxSheetProps {
  fax: Fax;
  onRemoved?: () => void;
  onClose: () => void;
}

export function RemoveFaxSheet({ fax, onRemoved, onClose }: RemoveFaxSheetProps) {
  const { t } = useTranslation();
  const removal = useAppMutation(removeFax, {
    successMessage: t('fax.remove.done'),
    onSuccess: onRemoved,
  });
  const copyKind = fax.downloadPath ? 'routerCopy' : 'onlyCopy';

  // A queued fax can start while the sheet is open, and the router cannot be told to stop.
  useEffect(() => {
    if (fax.status === 'sending') {
      onClose();
    }
  }, [fax.status, onClose]);

  return (
    <ConfirmSheet
      icon="delete"
      title={t('fax.remove.title')}
      message={t(`fax.remove.${fax.status === 'queued' ? 'queued' : copyKind}`)}
      confirmLabel={t('fax.remove.confirm')}
      onConfirm={() => removal.mutate(fax)}
      onClose={onClose}
    />
  );
}
