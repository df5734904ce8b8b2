import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { usePlayback } from './PlaybackProvider';

export function PlayButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { isPaused, durationSec, startPlayback, pausePlayback } = usePlayback();
  const isPlaying = !isPaused && !isDisabled;
  const isLoading = isPlaying && durationSec === undefined;

  return (
    <Touchable
      aria-label={t(isPlaying ? 'voicemail.player.pause' : 'voicemail.player.play')}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isPlaying ? pausePlayback : startPlayback}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme.onTone} />
      ) : (
        <Icon name={isPlaying ? 'pause' : 'play-arrow'} color="onTone" size={32} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.primary,
  },
}));
