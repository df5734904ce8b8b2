import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppError } from '../../../domain/errors';
import { ErrorView } from '../../components/ErrorView';
import { StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';

/** A PDF that scrolls and zooms, with the number of the current page. */
export function FaxPages({
  uri,
  initialPageNumber = 1,
}: {
  uri: string;
  initialPageNumber?: number;
}) {
  const { t } = useTranslation();
  const { PdfView } = useApp().platform;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [error, setError] = useState<AppError>();

  if (error) {
    return <ErrorView error={error} onRetry={() => setError(undefined)} />;
  }
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        initialPageNumber={initialPageNumber}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setError(new AppError('faxPdfDamaged', 'PdfView could not open the file'))}
      />
      {position && (
        <View style={styles.position}>
          <StatusBadge label={t('fax.viewer.position', position)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, marginHorizontal: SPACING.md, marginTop: SPACING.gap },
  position: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
