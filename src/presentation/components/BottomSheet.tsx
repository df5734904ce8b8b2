import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../constants/theme';
import { useRequiredContext } from '../providers/contexts';
import { SheetHostContext } from '../providers/SheetProvider';
import { useToast } from '../providers/ToastProvider';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface BottomSheetProps {
  title: string;
  message?: string;
  /** With an icon, the heading is centred under it. */
  icon?: IconName;
  tone?: Tone;
  /** Stays in view under content that can be taller than the screen. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. The caller must then unmount it. */
  onClose: () => void;
}

/**
 * A sheet that is open while it is mounted. Its children are drawn by `SheetProvider`, outside the
 * navigator, so they receive navigation as callbacks.
 */
export function BottomSheet({
  title,
  message,
  icon,
  tone,
  footer,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const id = useId();
  const showToast = useToast();
  const { showSheet, closeSheet } = useRequiredContext(SheetHostContext, 'SheetHostContext');
  const isCentered = icon !== undefined;

  const content = (
    <>
      <View style={[styles.heading, isCentered && styles.centered]}>
        {icon && <IconBadge name={icon} tone={tone} size={64} />}
        <AppText variant="heading" role="heading" isCentered={isCentered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" isCentered={isCentered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </>
  );

  useLayoutEffect(() => showSheet({ id, label: title, content, footer, onClose }));
  useLayoutEffect(() => () => closeSheet(id), [closeSheet, id]);
  // An earlier toast would cover the buttons.
  useLayoutEffect(() => showToast(undefined), [showToast]);
  return null;
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginBottom: SPACING.xs },
  centered: { alignItems: 'center' },
});
