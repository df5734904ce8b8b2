import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SurfaceCard } from '../../components/SurfaceCard';
import { SPACING } from '../../constants/theme';

interface CommandLineCardProps {
  title?: string;
  description: string;
  commandLine: string;
}

export function CommandLineCard({ title, description, commandLine }: CommandLineCardProps) {
  return (
    <SurfaceCard style={styles.card}>
      {title ? <AppText variant="bodyMedium">{title}</AppText> : null}
      <AppText variant="detail" color="secondaryText">
        {description}
      </AppText>
      <AppText variant="detail" isMonospace selectable>
        {commandLine}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
