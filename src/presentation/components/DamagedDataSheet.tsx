import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';

export function DamagedDataSheet() {
  const { t } = useTranslation();
  const { corruptKeys } = useApp().storage;
  const hasCorruptRecord = useStore(corruptKeys, keys => keys.length > 0);
  const dismissReport = () => corruptKeys.setState([], true);

  if (!hasCorruptRecord) {
    return null;
  }
  return (
    <BottomSheet
      icon="report-problem"
      tone="warning"
      title={t('common.damagedData.title')}
      message={t('common.damagedData.message')}
      onClose={dismissReport}
    >
      <ActionButton label={t('common.continue')} onPress={dismissReport} />
    </BottomSheet>
  );
}
