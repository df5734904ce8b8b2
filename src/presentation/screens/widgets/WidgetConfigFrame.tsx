import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetKind } from '../../../domain/widgets/widget';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';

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
      <View style={styles.titleRow}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
        <AppText variant="subheading" role="heading" isCentered style={styles.title}>
          {t(`widgets.kinds.${kind}`)}
        </AppText>
      </View>
      {routerTabs}
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
