import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GuestAccess } from '../../../domain/network/guest-access';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

// A fixed length, so that the mask does not give away the real one.
const PASSWORD_MASK = '••••••••••••';

export function GuestPasswordRow({ access }: { access: GuestAccess }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const rowProps = {
    leading: <IconBadge name="vpn-key" tone="neutral" />,
    title: t('network.guest.password'),
  };

  if (access.security === 'open') {
    return <ListRow {...rowProps} subtitle={t('network.guest.isOpen')} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={isRevealed ? access.password : PASSWORD_MASK}
      subtitleColor={isRevealed ? 'text' : undefined}
      accessibilityLabel={isRevealed ? undefined : t('network.guest.passwordHidden')}
      control={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
