import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { ConnectionBanner } from './connection/ConnectionBanner';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  title: string;
  /** One `IconButton`. Further actions go into a menu. */
  action?: ReactNode;
  footer?: ReactNode;
  /** For screens that work without the router. */
  hidesConnectionBanner?: boolean;
}

/** A screen above a tab's first screen, with a back button and a centred title. */
export function StackScreen({
  title,
  action,
  footer,
  hidesConnectionBanner,
  children,
}: PropsWithChildren<StackScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back-ios-new"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="subheading"
        role="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      {!hidesConnectionBanner && <ConnectionBanner />}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
