import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Router } from '../../../domain/routers/router';
import { ActionButton } from '../../components/ActionButton';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RouterMenu } from '../../components/routers/RouterMenu';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useApp } from '../../hooks/useApp';
import { joinDetails } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';

export function RoutersScreen({ navigation }: ScreenProps<'Routers'>) {
  const { t } = useTranslation();
  const routers = useStore(useApp().routers);
  const [menuRouter, setMenuRouter] = useState<Router>();

  return (
    <StackScreen
      title={t('routers.title')}
      hidesConnectionBanner
      footer={
        <ActionButton
          icon="add"
          label={t('routers.add')}
          onPress={() => navigation.navigate('Setup')}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          {routers.map(router => (
            <ListRow
              key={router.id}
              leading={<IconBadge name="router" />}
              title={router.name}
              titleBadge={router.isDefault ? t('routers.default') : undefined}
              subtitle={joinDetails(
                router.model,
                t('routers.firmware', { version: router.firmware }),
              )}
              onPress={() => navigation.navigate('RouterEdit', { routerId: router.id })}
              control={
                <IconButton
                  icon="more-vert"
                  color="secondaryText"
                  label={t('routers.actionsFor', { name: router.name })}
                  onPress={() => setMenuRouter(router)}
                />
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <RouterMenu router={menuRouter} onClose={() => setMenuRouter(undefined)} />
    </StackScreen>
  );
}
