import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { WidgetStatus, WidgetTile } from '../../domain/widgets/widget-content';
import type { IconName } from '../components/Icon';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS, type Theme, type Tone } from '../constants/theme';
import { joinDetails } from '../hooks/useFormat';
import { getDeviceBadge } from '../screens/smart-home/DeviceIcon';
import { createTapProps } from './click-props';
import { CENTERED, FULL_ROW, GROW } from './widget-styles';

const ICON_FONT = 'MaterialIcons';
const BADGE_SIZE = 40;
const SUBJECT_ICONS = {
  guestWifi: 'group',
  machine: 'voicemail',
  diversion: 'phone-forwarded',
  missing: 'link-off',
} as const;

export function Spacer() {
  return <FlexWidget style={GROW} />;
}

interface WidgetTextProps {
  text: string;
  variant: keyof typeof TEXT_VARIANTS;
  color: string;
  maxLineCount?: number;
}

export function WidgetText({ text, variant, color, maxLineCount = 1 }: WidgetTextProps) {
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLineCount}
      truncate="END"
      style={{ fontSize, fontWeight, color: color as HexColor }}
    />
  );
}

/** Not an `IconWidget`, which grows out of its circle with the system's text size. */
export function WidgetIcon({ name, size, color }: { name: IconName; size: number; color: string }) {
  return (
    <TextWidget
      text={String.fromCodePoint(glyphs[name])}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color: color as HexColor }}
    />
  );
}

export function getSubjectBadge(subject: WidgetTile['subject']): { name: IconName; tone: Tone } {
  return 'present' in subject
    ? getDeviceBadge(subject)
    : { name: SUBJECT_ICONS[subject.kind], tone: subject.on ? 'success' : 'neutral' };
}

export function WidgetBadge({ tile, theme }: { tile: WidgetTile; theme: Theme }) {
  const { name, tone } = getSubjectBadge(tile.subject);
  const backgroundColor = theme.tint[tone] as HexColor;
  return (
    <FlexWidget
      style={{
        ...CENTERED,
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        borderRadius: BADGE_SIZE / 2,
        backgroundColor,
      }}
    >
      <WidgetIcon name={name} size={22} color={theme[tone]} />
    </FlexWidget>
  );
}

interface StatusLineProps {
  status: WidgetStatus;
  colors: Pick<Theme, 'secondaryText' | 'warning'>;
}

export function StatusLine({
  status: { timeText, notice, refreshLabel },
  colors,
}: StatusLineProps) {
  const color = notice?.isProblem ? colors.warning : colors.secondaryText;
  return (
    <FlexWidget
      {...createTapProps({ type: 'refresh' }, joinDetails(refreshLabel, notice?.text, timeText))}
      style={{ ...FULL_ROW, height: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md }}
    >
      <WidgetIcon name={notice?.isProblem ? 'sync-problem' : 'refresh'} size={16} color={color} />
      <FlexWidget style={{ ...GROW, marginLeft: SPACING.xs }}>
        {notice && <WidgetText text={notice.text} variant="caption" color={color} />}
        <WidgetText text={timeText} variant="caption" color={colors.secondaryText} />
      </FlexWidget>
    </FlexWidget>
  );
}
