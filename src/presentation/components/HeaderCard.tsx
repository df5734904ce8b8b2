import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  return (
    <SurfaceCard style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="heading" selectable>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  stacked: { alignItems: 'flex-start' },
});
