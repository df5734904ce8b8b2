import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_COUNT } from '../../../domain/fax/fax-form';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { FieldError } from '../../components/TextField';
import { SPACING } from '../../constants/theme';
import { DraftPageTile } from './DraftPageTile';
import type { FaxComposer } from './useFaxComposer';

const SOURCES = [
  { source: 'camera', icon: 'photo-camera', tone: 'primary' },
  { source: 'pictures', icon: 'image', tone: 'success' },
  { source: 'pdf', icon: 'picture-as-pdf', tone: 'warning' },
] as const;

export function DraftPagesSection({ composer }: { composer: FaxComposer }) {
  const { t } = useTranslation();
  const pageCount = composer.pages.length;
  const { isSubmitted } = composer.form.formState;

  return (
    <>
      <SectionTitle
        title={t('fax.compose.pages')}
        trailing={
          <AppText variant="label" color="secondaryText">
            {t('fax.compose.pageLimit', { pageCount, maxCount: MAX_PAGE_COUNT })}
          </AppText>
        }
      />
      {pageCount > 0 && (
        <View style={styles.grid}>
          {composer.pages.map((page, index) => (
            <View key={page.bodyPath} style={styles.cell}>
              <DraftPageTile composer={composer} page={page} pageNumber={index + 1} />
            </View>
          ))}
        </View>
      )}
      <ActionTileRow>
        {SOURCES.map(({ source, ...appearance }) => (
          <ActionTile
            key={source}
            {...appearance}
            label={t(`fax.compose.sources.${source}`)}
            isDisabled={composer.isBusy || pageCount === MAX_PAGE_COUNT}
            onPress={() => composer.addPages(source)}
          />
        ))}
      </ActionTileRow>
      {isSubmitted && pageCount === 0 ? (
        <FieldError message={t('fax.compose.missingPages')} />
      ) : (
        <AppText variant="detail" color="secondaryText">
          {t(pageCount === 0 ? 'fax.compose.noPages' : 'fax.compose.previewHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.gap / 2, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: SPACING.gap / 2 },
});
