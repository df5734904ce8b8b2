import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { RowGroup } from './RowGroup';

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.icon]} />
            <View style={styles.texts}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    height: 60,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  texts: { flex: 1, gap: SPACING.sm },
  shape: { borderRadius: RADIUS.pill, backgroundColor: theme.border },
  icon: { width: 40, height: 40 },
  title: { width: '55%', height: 12 },
  subtitle: { width: '35%', height: 10 },
}));
