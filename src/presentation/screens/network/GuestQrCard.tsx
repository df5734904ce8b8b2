import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createWifiQrText, type GuestAccess } from '../../../domain/network/guest-access';
import type { ViewRef } from '../../../domain/platform/view-capture';
import { AppText } from '../../components/AppText';
import { SurfaceCard } from '../../components/SurfaceCard';
import { LIGHT_THEME, SPACING } from '../../constants/theme';
import { ThemeContext } from '../../providers/contexts';

const CODE_SIZE = 200;

/** Light in both themes, because scanners and printers expect dark on white. */
export function GuestQrCard({ access, imageRef }: { access: GuestAccess; imageRef: ViewRef }) {
  const { t } = useTranslation();
  return (
    <ThemeContext value={LIGHT_THEME}>
      <SurfaceCard style={styles.card}>
        {/* The shared image. It has its own background, so that its corners are opaque. */}
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <View accessible role="img" aria-label={t('network.guest.qrCode', { ssid: access.ssid })}>
            <QRCode value={createWifiQrText(access)} size={CODE_SIZE} />
          </View>
          <AppText variant="heading" isCentered selectable style={styles.name}>
            {access.ssid}
          </AppText>
          <AppText variant="detail" color="secondaryText" isCentered>
            {t('network.guest.scanHint')}
          </AppText>
        </View>
      </SurfaceCard>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  image: {
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    alignItems: 'center',
    gap: SPACING.xs,
    backgroundColor: LIGHT_THEME.surface,
  },
  // With the gap, this is the quiet zone under the code.
  name: { marginTop: 20 },
});
