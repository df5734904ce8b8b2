import { FlexWidget, type HexColor } from 'react-native-android-widget';
import type { WidgetButton, WidgetControl } from '../../domain/widgets/widget-content';
import { MIN_TOUCH_SIZE, SPACING, type Theme } from '../constants/theme';
import { createTapProps } from './click-props';
import { CENTERED, FULL_ROW } from './widget-styles';
import { WidgetIcon, WidgetText } from './WidgetParts';

const BUTTON_ICONS = {
  decrease: 'remove',
  increase: 'add',
  up: 'keyboard-arrow-up',
  stop: 'stop',
  down: 'keyboard-arrow-down',
} as const;
const TRACK_STYLE = { width: 46, padding: 3, borderRadius: 14 };
const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11 };

type SwitchControl = Extract<WidgetControl, { type: 'switch' }>;

export function WidgetSwitch({ control, theme }: { control: SwitchControl; theme: Theme }) {
  const alignItems = control.isOn ? 'flex-end' : 'flex-start';
  const backgroundColor = (control.isOn ? theme.primary : theme.inactiveTrack) as HexColor;
  return (
    <FlexWidget
      {...createTapProps(control.tap, control.label)}
      style={{ ...CENTERED, height: MIN_TOUCH_SIZE, paddingLeft: SPACING.sm }}
    >
      <FlexWidget style={{ ...TRACK_STYLE, alignItems, backgroundColor }}>
        <FlexWidget style={{ ...THUMB_STYLE, backgroundColor: theme.onHero as HexColor }} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface ButtonRowProps {
  buttons: WidgetButton[];
  /** Stands after the first button. */
  valueText?: string;
  /** The buttons share the parent's width. */
  isStretched?: boolean;
  theme: Theme;
}

export function ButtonRow({ buttons, valueText, isStretched, theme }: ButtonRowProps) {
  const [firstButton, ...otherButtons] = buttons.map(({ symbol, label, tap }, index) => (
    <FlexWidget
      key={symbol}
      {...(tap && createTapProps(tap, label))}
      style={{
        ...CENTERED,
        ...(isStretched ? { flex: 1 } : { width: MIN_TOUCH_SIZE }),
        ...(index > 0 && { marginLeft: SPACING.xs }),
        height: MIN_TOUCH_SIZE,
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: theme.tint.primary as HexColor,
      }}
    >
      <WidgetIcon
        name={BUTTON_ICONS[symbol]}
        size={22}
        color={tap ? theme.primary : theme.inactiveTrack}
      />
    </FlexWidget>
  ));
  const width = isStretched ? 'match_parent' : 'wrap_content';
  return (
    <FlexWidget style={{ ...FULL_ROW, width }}>
      {firstButton}
      {valueText !== undefined && (
        <FlexWidget style={{ marginLeft: SPACING.xs }}>
          <WidgetText text={valueText} variant="subheading" color={theme.text} />
        </FlexWidget>
      )}
      {otherButtons}
    </FlexWidget>
  );
}

interface ControlViewProps extends Pick<ButtonRowProps, 'isStretched' | 'theme'> {
  control: WidgetControl;
}

/** Any control in one line. */
export function ControlView({ control, isStretched, theme }: ControlViewProps) {
  return control.type === 'switch' ? (
    <WidgetSwitch control={control} theme={theme} />
  ) : (
    <ButtonRow {...control} isStretched={isStretched} theme={theme} />
  );
}
