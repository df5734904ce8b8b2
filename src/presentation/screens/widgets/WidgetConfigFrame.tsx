import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WidgetKind } from '../../../domain/widgets/widget';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StackHeader } from '../../components/StackHeader';

interface WidgetConfigFrameProps {
  kind: WidgetKind;
  routerTabs?: ReactNode;
  footer?: ReactNode;
  onCancel: () => void;
}

/** The counterpart of `StackScreen` for the configuration activity, which has no navigator. */
export function WidgetConfigFrame({
  kind,
  routerTabs,
  footer,
  onCancel,
  children,
}: PropsWithChildren<WidgetConfigFrameProps>) {
  const { t } = useTranslation();
  const header = (
    <>
      <StackHeader
        leading={<IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
        title={t(`widgets.kinds.${kind}`)}
      />
      {routerTabs}
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      {children}
    </ScreenFrame>
  );
}
