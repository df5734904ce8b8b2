import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';

interface DeletionRowProps {
  subject: 'computer' | 'command';
  name: string;
  onDelete: () => void;
}

/** The last row of an edit form, with its confirmation. */
export function DeletionRow({ subject, name, onDelete }: DeletionRowProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="delete"
          title={t(`computers.delete.${subject}.action`)}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          icon="delete"
          title={t('computers.delete.title', { name })}
          message={t(`computers.delete.${subject}.message`)}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
