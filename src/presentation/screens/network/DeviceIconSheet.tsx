import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deviceClassSchema, type DeviceClass } from '../../../domain/network/device-class';
import type { NetDevice } from '../../../domain/network/net-device';
import { setDeviceIcon } from '../../../infrastructure/services/network/device-icons.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { createThemedStyles } from '../../hooks/useTheme';
import { ICON_BY_DEVICE_CLASS, useDeviceClass } from './DeviceIcon';

interface DeviceIconSheetProps {
  device: Pick<NetDevice, 'mac' | 'name' | 'iconClass'>;
  onClose: () => void;
}

export function DeviceIconSheet({ device, onClose }: DeviceIconSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentClass = useDeviceClass(device);
  const save = useRouterMutation(setDeviceIcon);

  function selectClass(iconClass: DeviceClass | undefined) {
    onClose();
    save.mutate({ ...device, iconClass });
  }

  return (
    <BottomSheet title={t('network.icons.pickerTitle', { name: device.name })} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {deviceClassSchema.options.map(deviceClass => {
          const isSelected = deviceClass === currentClass;
          const label = t(`network.icons.classes.${deviceClass}`);
          return (
            <Touchable
              key={deviceClass}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => selectClass(deviceClass)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <IconBadge name={ICON_BY_DEVICE_CLASS[deviceClass]} size={44} />
              <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ActionButton
        label={t('network.icons.useDefault')}
        variant="tinted"
        onPress={() => selectClass(undefined)}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  selectedOption: { borderColor: theme.primary, backgroundColor: theme.tint.primary },
}));
