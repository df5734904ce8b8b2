import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeUsage } from '../../../domain/parental-control/family-device';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/theme';
import { joinDetails, useFormat } from '../../hooks/useFormat';

const LOW_REMAINING_SEC = 15 * 60;

interface TimeUsageBarProps {
  /** Undefined while it loads. The empty bar then keeps the buttons below it from moving. */
  usage: TimeUsage | undefined;
  /** Names the device where each one has its own budget. */
  deviceName?: string;
}

export function TimeUsageBar({ usage, deviceName }: TimeUsageBarProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { usedSec = 0, limitSec = 0, extraSec = 0 } = usage ?? {};
  const remainingSec = Math.max(limitSec - usedSec, 0);
  const usedText = t(limitSec ? 'family.usage.ofLimit' : 'family.usage.withoutLimit', {
    used: formatDuration(usedSec),
    limit: formatDuration(limitSec),
  });
  const remainingText = joinDetails(
    limitSec > 0 && t('family.usage.remaining', { time: formatDuration(remainingSec) }),
    extraSec > 0 && t('family.usage.extra', { time: formatDuration(extraSec) }),
  );

  return (
    <View style={styles.usage}>
      {(!usage || limitSec > 0) && (
        <ProgressBar
          label={t('family.usage.title')}
          fraction={limitSec && usedSec / limitSec}
          color={remainingSec + extraSec <= LOW_REMAINING_SEC ? 'accent' : 'primary'}
        />
      )}
      <View style={styles.figures}>
        <AppText variant="detail" color="secondaryText">
          {usage ? joinDetails(deviceName, usedText) : t('family.usage.loading')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {remainingText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
