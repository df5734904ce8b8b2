import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import type { ConnectionState } from '../../../domain/routers/connection-state';
import type { Router } from '../../../domain/routers/router';
import { joinDetails } from '../../hooks/useFormat';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { OptionRow } from '../OptionRow';
import { MissedCallsBadge } from './MissedCallsBadge';

interface RouterOptionProps {
  router: Router;
  connectionState: StoreApi<ConnectionState>;
  isSelected: boolean;
  onSelect: () => void;
  onOpenMenu: () => void;
}

export function RouterOption({
  router,
  connectionState,
  isSelected,
  onSelect,
  onOpenMenu,
}: RouterOptionProps) {
  const { t } = useTranslation();
  const routeKind = useStore(connectionState, state =>
    state.status === 'online' ? state.route.kind : undefined,
  );
  return (
    <OptionRow
      leading={<IconBadge name="router" tone={routeKind ? 'success' : 'neutral'} />}
      title={router.name}
      titleBadge={router.isDefault ? t('routers.default') : undefined}
      subtitle={joinDetails(router.model, routeKind && t(`routers.route.${routeKind}`))}
      trailing={!isSelected && <MissedCallsBadge routerId={router.id} />}
      isSelected={isSelected}
      onPress={onSelect}
      control={
        <IconButton
          icon="more-vert"
          color="secondaryText"
          label={t('routers.actionsFor', { name: router.name })}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
