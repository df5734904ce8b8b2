import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { describeError } from '../../i18n/describe-error';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { ActionButton, type LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeCardProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function NoticeCard({
  icon = 'info-outline',
  tone = 'neutral',
  title,
  message,
  action,
  style,
}: NoticeCardProps) {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const isAlert = tone === 'error' || tone === 'warning';
  const button = action && (
    <ActionButton
      {...action}
      variant="text"
      tone={tone}
      style={hasLargeText ? styles.actionBelow : styles.actionBeside}
    />
  );
  return (
    <View style={[styles.notice, { backgroundColor: theme.tint[tone] }, style]}>
      <Icon name={icon} color={tone} size={22} />
      <View style={[styles.body, (!action || hasLargeText) && styles.bodyAtEnd]}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <AppText variant="bodyMedium" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail" color={tone}>
            {message}
          </AppText>
        </View>
        {hasLargeText && button}
      </View>
      {!hasLargeText && button}
    </View>
  );
}

/** Shows an error inside a screen or a sheet. Renders nothing without one. */
export function ErrorNotice({ error, action }: { error: unknown; action?: LabeledAction }) {
  const { t } = useTranslation();
  const message = error ? describeError(t, error) : undefined;

  // iOS does not announce a view with the alert role by itself.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <NoticeCard icon="error-outline" tone="error" message={message} action={action} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 54,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  body: { flex: 1, paddingLeft: SPACING.gap, paddingVertical: SPACING.sm },
  bodyAtEnd: { paddingRight: SPACING.md },
  actionBeside: { maxWidth: '42%' },
  actionBelow: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
