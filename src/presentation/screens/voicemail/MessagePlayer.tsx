import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../../domain/errors';
import type { Voicemail } from '../../../domain/voicemail/voicemail';
import { shareVoicemail } from '../../../infrastructure/queries/voicemail.query';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, NoticeCard } from '../../components/NoticeCard';
import { SPACING } from '../../constants/theme';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { usePlayback } from './PlaybackProvider';
import { PlaybackTimeline } from './PlaybackTimeline';
import { PlayButton } from './PlayButton';

const REWIND_SEC = 10;

interface MessagePlayerProps {
  message: Voicemail;
  canDelete: boolean;
  onCallBack: () => void;
  onDelete: () => void;
}

/** The controls of the open message. */
export function MessagePlayer({ message, canDelete, onCallBack, onDelete }: MessagePlayerProps) {
  const { t } = useTranslation();
  const { positionSec, durationSec, error, pausePlayback, seekTo } = usePlayback();
  const sharing = useRouterMutation(shareVoicemail);
  const isLoaded = durationSec !== undefined;

  const pauseBefore = (action: () => void) => () => {
    pausePlayback();
    action();
  };

  function renderTimeline() {
    if (!message.audioPath) {
      return <NoticeCard message={t('voicemail.noRecording')} />;
    }
    if (isConnectionError(error)) {
      return <NoticeCard icon="cloud-off" message={t('voicemail.notDownloaded')} />;
    }
    return error ? <ErrorNotice error={error} /> : <PlaybackTimeline />;
  }

  return (
    <View style={styles.player}>
      {renderTimeline()}
      <View style={styles.buttons}>
        <IconButton
          icon="call"
          label={t('voicemail.callBack')}
          color="secondaryText"
          isDisabled={!message.number}
          onPress={pauseBefore(onCallBack)}
        />
        <IconButton
          icon="replay-10"
          label={t('voicemail.player.rewind')}
          color="secondaryText"
          isDisabled={!isLoaded}
          onPress={() => seekTo(Math.max(positionSec - REWIND_SEC, 0))}
        />
        <PlayButton isDisabled={!message.audioPath} />
        <IconButton
          icon="share"
          label={t('voicemail.share')}
          color="secondaryText"
          isDisabled={!isLoaded}
          onPress={pauseBefore(() => sharing.mutate(message))}
        />
        <IconButton
          icon="delete"
          label={t('voicemail.delete.action')}
          color="error"
          isDisabled={!canDelete}
          onPress={pauseBefore(onDelete)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md, gap: SPACING.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
