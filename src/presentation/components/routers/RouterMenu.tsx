import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Router } from '../../../domain/routers/router';
import { deleteRouter } from '../../../infrastructure/services/routers/routers.service';
import { useRouterId } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';

/** The actions of one router. It shows its menu while `router` is set. */
export function RouterMenu({
  router,
  onClose,
}: {
  router: Router | undefined;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeRouterId = useRouterId();
  const [routerToDelete, setRouterToDelete] = useState<Router>();
  const deletion = useAppMutation(deleteRouter);
  const defaultChange = useAppMutation((app, routerId: string) => {
    // The visible router stays, although it may have been visible only as the default.
    app.selectedRouterId.setState(activeRouterId);
    return app.routers.setDefaultRouter(routerId);
  });

  return (
    <>
      {router && (
        <MenuSheet
          title={router.name}
          onClose={onClose}
          items={[
            {
              icon: 'edit',
              label: t('common.edit'),
              onPress: () => navigation.navigate('RouterEdit', { routerId: router.id }),
            },
            {
              icon: 'star',
              label: t('routers.setDefault'),
              disabledReason: router.isDefault ? t('routers.setDefaultHint') : undefined,
              onPress: () => defaultChange.mutate(router.id),
            },
            {
              icon: 'delete',
              label: t('routers.delete.action'),
              isDestructive: true,
              onPress: () => setRouterToDelete(router),
            },
          ]}
        />
      )}
      {routerToDelete && (
        <ConfirmSheet
          icon="delete"
          title={t('common.deleteNamed', { name: routerToDelete.name })}
          message={t('routers.delete.message')}
          confirmLabel={t('routers.delete.action')}
          onConfirm={() => deletion.mutate(routerToDelete.id)}
          onClose={() => setRouterToDelete(undefined)}
        />
      )}
    </>
  );
}
