import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { DraftPage } from '../../../infrastructure/services/fax/fax-draft';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import type { FaxComposer } from './useFaxComposer';

/** A4 without the header line, in millimetres. */
const BODY_ASPECT_RATIO = 210 / 289;

interface DraftPageTileProps {
  composer: FaxComposer;
  page: DraftPage;
  pageNumber: number;
}

export function DraftPageTile({ composer, page, pageNumber }: DraftPageTileProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Touchable
        aria-label={t('fax.compose.previewPage', { pageNumber })}
        isDisabled={composer.isBusy}
        onPress={() => composer.openPreview(pageNumber)}
      >
        <Image source={{ uri: page.thumbnailUri }} style={styles.thumbnail} />
      </Touchable>
      <View style={styles.actions}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
          {t('fax.compose.page', { pageNumber })}
        </AppText>
        <IconButton
          icon="rotate-right"
          color="secondaryText"
          label={t('fax.compose.rotatePage', { pageNumber })}
          isDisabled={composer.isBusy}
          onPress={() => composer.rotatePage(page)}
        />
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('fax.compose.removePage', { pageNumber })}
          isDisabled={composer.isBusy}
          onPress={() => composer.removePage(page)}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: BODY_ASPECT_RATIO },
  actions: { paddingLeft: SPACING.gap, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
