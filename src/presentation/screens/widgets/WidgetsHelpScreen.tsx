import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { WidgetKind } from '../../../domain/widgets/widget';
import { AppText } from '../../components/AppText';
import { NumberedSteps } from '../../components/NumberedSteps';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { SPACING } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { WidgetPicture } from '../../widgets/WidgetPicture';
import { createExampleContents } from './example-contents';

const STEPS = ['open', 'add', 'configure'] as const;
const PICTURE_HEIGHTS = { device: 148, switch: 148, deviceList: 228, calls: 104 };

export function WidgetsHelpScreen() {
  const { t, i18n } = useTranslation();
  const { operatingSystem } = useApp().platform.device;
  const isAndroid = operatingSystem === 'android';
  const contents = createExampleContents(i18n, isAndroid);

  const renderPicture = (kind: WidgetKind, style?: ViewStyle) => (
    <WidgetPicture
      content={contents[kind]}
      height={PICTURE_HEIGHTS[kind]}
      label={t('widgets.help.picture', { name: t(`widgets.kinds.${kind}`) })}
      style={style}
    />
  );

  return (
    <StackScreen title={t('widgets.title')} hidesConnectionBanner>
      <ScrollContent>
        <SectionTitle title={t('widgets.help.addTitle')} />
        <SurfaceCard>
          <NumberedSteps steps={STEPS.map(step => t(`widgets.help.${operatingSystem}.${step}`))} />
        </SurfaceCard>

        <SectionTitle title={t(isAndroid ? 'widgets.help.tiles' : 'widgets.kinds.device')} />
        <View style={styles.tiles}>
          {renderPicture('device', styles.tile)}
          {isAndroid && renderPicture('switch', styles.tile)}
        </View>
        <SectionTitle title={t('widgets.kinds.deviceList')} />
        {renderPicture('deviceList')}
        {isAndroid && <SectionTitle title={t('widgets.kinds.calls')} />}
        {isAndroid && renderPicture('calls')}
        <AppText variant="detail" color="secondaryText">
          {t(`widgets.help.${operatingSystem}.usage`)}
        </AppText>

        <SectionTitle title={t('widgets.help.shortcutsTitle')} />
        <AppText color="secondaryText">{t('widgets.help.shortcutsHint')}</AppText>
        <RowGroup>
          <SettingsRow icon="call-missed" title={t('widgets.shortcuts.missedCalls')} />
          <SettingsRow icon="voicemail" title={t('widgets.shortcuts.voicemail')} />
          <SettingsRow icon="qr-code" title={t('widgets.shortcuts.guestQr')} />
          <SettingsRow icon="star" title={t('widgets.shortcuts.favorite')} />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.gap },
  tile: { flex: 1, maxWidth: '50%' },
});
