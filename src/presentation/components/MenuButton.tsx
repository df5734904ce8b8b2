import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

/** The "more actions" button of a header, with its menu. */
export function MenuButton({ title, items }: { title: string; items: MenuItem[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
