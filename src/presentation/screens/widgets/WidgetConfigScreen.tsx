import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getItemKey, type Widget } from '../../../domain/widgets/widget';
import { createWidgetContent } from '../../../infrastructure/services/widgets/create-widget-content';
import { findWidgetConfig } from '../../../infrastructure/services/widgets/widget-configs';
import { configureWidget } from '../../../infrastructure/services/widgets/widgets.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { FilterTabs } from '../../components/FilterTabs';
import { ErrorNotice } from '../../components/NoticeCard';
import { ScrollContent } from '../../components/ScrollContent';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { ActiveRouterIdContext } from '../../providers/contexts';
import { WidgetPicture } from '../../widgets/WidgetPicture';
import { useWidgetOptions } from './useWidgetOptions';
import { WidgetConfigFrame } from './WidgetConfigFrame';
import { WidgetOptionList } from './WidgetOptionList';

interface WidgetConfigScreenProps {
  widget: Widget;
  onClose: (result: 'ok' | 'cancel') => void;
}

function WidgetConfigForm({
  widget,
  routerTabs,
  onClose,
}: WidgetConfigScreenProps & { routerTabs: ReactNode }) {
  const { t } = useTranslation();
  const app = useApp();
  const routerId = useRouterId();
  const { query, options } = useWidgetOptions(widget.kind);
  const [selectedKeys, setSelectedKeys] = useState(() => {
    const savedConfig = findWidgetConfig(app, widget.id);
    return savedConfig?.routerId === routerId ? savedConfig.items.map(getItemKey) : [];
  });
  const save = useAppMutation(configureWidget, { onSuccess: () => onClose('ok') });

  const itemsByKey = new Map(options.map(({ item }) => [getItemKey(item), item]));
  const config = { routerId, items: selectedKeys.flatMap(key => itemsByKey.get(key) ?? []) };
  const footer = (
    <ActionButton
      label={t('common.save')}
      isDisabled={widget.kind !== 'calls' && config.items.length === 0}
      isLoading={save.isPending}
      onPress={() => save.mutate({ widget, config })}
    />
  );

  return (
    <WidgetConfigFrame
      kind={widget.kind}
      routerTabs={routerTabs}
      footer={footer}
      onCancel={() => onClose('cancel')}
    >
      {widget.kind === 'calls' ? (
        <ScrollContent onRefresh={query.refetch}>
          <ErrorNotice error={query.error} />
          <WidgetPicture
            content={createWidgetContent(app, widget, config)}
            height={104}
            label={t('widgets.kinds.calls')}
          />
          <AppText color="secondaryText">{t('widgets.config.callsHint')}</AppText>
        </ScrollContent>
      ) : (
        <WidgetOptionList
          kind={widget.kind}
          query={query}
          options={options}
          selectedKeys={config.items.map(getItemKey)}
          onChange={setSelectedKeys}
        />
      )}
    </WidgetConfigFrame>
  );
}

/** Android shows it when a widget is added or edited. Its router is independent of the app's tabs. */
export function WidgetConfigScreen({ widget, onClose }: WidgetConfigScreenProps) {
  const { t } = useTranslation();
  const app = useApp();
  const routers = useStore(app.routers);
  const [chosenId, setChosenId] = useState(() => findWidgetConfig(app, widget.id)?.routerId);
  const router =
    routers.find(({ id }) => id === chosenId) ?? routers.find(({ isDefault }) => isDefault);

  if (!router) {
    return (
      <WidgetConfigFrame kind={widget.kind} onCancel={() => onClose('cancel')}>
        <EmptyView
          icon="router"
          title={t('widgets.config.noRouter.title')}
          message={t('widgets.config.noRouter.message')}
          action={{ label: t('common.close'), onPress: () => onClose('cancel') }}
        />
      </WidgetConfigFrame>
    );
  }
  const routerTabs = routers.length > 1 && (
    <FilterTabs
      isInHeader
      values={routers.map(({ id }) => id)}
      selectedValue={router.id}
      getLabel={id => app.routers.getRouter(id).name}
      onSelect={setChosenId}
    />
  );
  return (
    <ActiveRouterIdContext value={router.id}>
      <WidgetConfigForm key={router.id} widget={widget} routerTabs={routerTabs} onClose={onClose} />
    </ActiveRouterIdContext>
  );
}
