import type { ClickActionProps } from 'react-native-android-widget';
import type { WidgetTap } from '../../domain/widgets/widget';

/** Android opens `url` itself, without starting the widget task. */
export function createLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

export function createTapProps(tap: WidgetTap, accessibilityLabel: string): ClickActionProps {
  return {
    clickAction: 'TAP',
    clickActionData: { tapJson: JSON.stringify(tap) },
    accessibilityLabel,
  };
}
