import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Fax } from '../../../domain/fax/fax';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SurfaceCard } from '../../components/SurfaceCard';
import { SPACING } from '../../constants/theme';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { FaxJobDetails } from './FaxJobDetails';
import { FaxStatusIcon } from './FaxStatusIcon';
import { RemoveFaxSheet } from './RemoveFaxSheet';
import { useFaxTexts } from './useFaxTexts';

export function FaxSummaryCard({ fax, isDownloading }: { fax: Fax; isDownloading: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatPhoneNumber } = useFormat();
  const { summary } = useFaxTexts(fax);
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        leading={<FaxStatusIcon status={fax.status} />}
        title={summary}
        subtitle={joinDetails(formatPhoneNumber(fax.number), formatDateTime(fax.date))}
        control={
          <IconButton
            icon="delete-outline"
            color="secondaryText"
            label={t('fax.remove.action')}
            isDisabled={isDownloading || fax.status === 'sending'}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      <FaxJobDetails fax={fax} />
      {isRemoving && (
        <RemoveFaxSheet
          fax={fax}
          onRemoved={() => navigation.goBack()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.md, marginBottom: 0, padding: 0, gap: 0 },
});
