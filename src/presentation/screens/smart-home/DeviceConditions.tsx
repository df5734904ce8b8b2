import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { isValveError, TIMED_MODES } from '../../../domain/smart-home/thermostat';
import type { smartHome } from '../../../i18n/en/smart-home';
import { NoticeCard } from '../../components/NoticeCard';
import { StatusBadge } from '../../components/StatusBadge';
import { SPACING, type Tone } from '../../constants/theme';
import { useTimeLabels } from './useTimeLabels';

/** A lock or a fault. A card shows its badge, and the detail screen its notice. */
interface Condition {
  badge: Exclude<keyof typeof smartHome.badges, 'activeUntil'>;
  notice: keyof typeof smartHome.notices;
  tone: Tone;
}

function listConditions({ lock, isBatteryLow, blindFault, thermostat }: SmartDevice): Condition[] {
  const conditions: Condition[] = [];
  if (lock) {
    conditions.push({ badge: lock, notice: lock, tone: 'neutral' });
  }
  if (isBatteryLow) {
    conditions.push({ badge: 'batteryLow', notice: 'batteryLow', tone: 'error' });
  }
  if (blindFault) {
    conditions.push({ badge: blindFault, notice: blindFault, tone: 'warning' });
  }
  if (thermostat?.valveState) {
    const notice = thermostat.valveState;
    conditions.push(
      isValveError(notice)
        ? { badge: 'valveError', notice, tone: 'error' }
        : { badge: 'valveSetup', notice, tone: 'neutral' },
    );
  }
  return conditions;
}

/** Renders nothing for a device in its normal state. */
export function DeviceBadges({
  device,
  style,
}: {
  device: SmartDevice;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const { formatUpcomingTime } = useTimeLabels();
  const badges: { label: string; tone: Tone }[] = listConditions(device).map(({ badge, tone }) => ({
    label: t(`smartHome.badges.${badge}`),
    tone,
  }));
  for (const modeName of TIMED_MODES.filter(name => device.thermostat?.[name])) {
    const mode = t(`smartHome.badges.${modeName}`);
    const endsAt = device.thermostat?.[modeName]?.endsAt;
    const label = endsAt
      ? t('smartHome.badges.activeUntil', { mode, time: formatUpcomingTime(endsAt) })
      : mode;
    badges.push({ label, tone: modeName === 'boost' ? 'warning' : 'primary' });
  }

  return badges.length === 0 ? null : (
    <View style={[styles.badges, style]}>
      {badges.map(badge => (
        <StatusBadge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

export function DeviceNotices({ device }: { device: SmartDevice }) {
  const { t } = useTranslation();
  return (
    <>
      {!device.present && (
        <NoticeCard
          icon="sensors-off"
          tone="warning"
          message={t('smartHome.notices.unreachable')}
        />
      )}
      {listConditions(device).map(({ badge, notice, tone }) => (
        <NoticeCard
          key={badge}
          icon={tone === 'neutral' ? 'info-outline' : 'error-outline'}
          tone={tone}
          title={t(`smartHome.badges.${badge}`)}
          message={t(`smartHome.notices.${notice}`)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
