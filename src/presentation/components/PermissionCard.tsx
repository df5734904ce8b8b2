import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { ActionButton, type LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { StatusBadge } from './StatusBadge';
import { SurfaceCard } from './SurfaceCard';

interface PermissionCardProps {
  icon: IconName;
  title: string;
  reason: string;
  isGranted: boolean;
  /** Shown with `action` while the permission is missing. */
  consequence?: string;
  action: LabeledAction;
}

export function PermissionCard({
  icon,
  title,
  reason,
  isGranted,
  consequence,
  action,
}: PermissionCardProps) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <IconBadge name={icon} tone={isGranted ? 'success' : 'primary'} size={36} isSquare />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {isGranted && <StatusBadge label={t('permissions.granted')} tone="success" />}
      </View>
      <AppText variant="detail" color="secondaryText">
        {reason}
      </AppText>
      {!isGranted && consequence ? (
        <AppText variant="label" color="warning">
          {consequence}
        </AppText>
      ) : null}
      {!isGranted && <ActionButton variant="tinted" {...action} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
