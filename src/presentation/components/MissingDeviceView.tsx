import { useTranslation } from 'react-i18next';
import type { LabeledAction } from './ActionButton';
import { EmptyView } from './EmptyView';

/** Stands in for the details of a device that the router no longer lists. */
export function MissingDeviceView({ action }: { action?: LabeledAction }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="device-unknown"
      title={t('common.missingDevice.title')}
      message={t('common.missingDevice.message')}
      action={action}
    />
  );
}
