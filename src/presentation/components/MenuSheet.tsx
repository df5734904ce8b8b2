import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Disables the item, and is shown in place of its description. */
  disabledReason?: string;
  /** Called after `onClose`. */
  onPress: () => void;
}

export function MenuSheet({ items, ...sheetProps }: BottomSheetProps & { items: MenuItem[] }) {
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.items}>
        {items.map(item => (
          <SettingsRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.disabledReason ?? item.description}
            isDestructive={item.isDestructive}
            isDisabled={item.disabledReason !== undefined}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -SPACING.md } });
