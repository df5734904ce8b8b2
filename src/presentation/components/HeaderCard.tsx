import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

interface HeaderCardProps {
  /** An icon badge or an avatar of size 56. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The first card of a detail screen. */
export function HeaderCard({ leading, title, subtitle, trailing }: HeaderCardProps) {
  return (
    <SurfaceCard style={styles.card}>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="heading" selectable>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  // Beside a long title, `trailing` moves to the next line.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
