import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getAudioOutputStore } from '../../../data/store/audio-output.store';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ValueSlider } from '../../components/ValueSlider';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { formatClock } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePlayback } from './PlaybackProvider';

function OutputButton() {
  const { t } = useTranslation();
  const store = getAudioOutputStore(useApp().storage);
  const output = useStore(store);
  const toggle = useAppMutation(() =>
    store.update(current => (current === 'speaker' ? 'earpiece' : 'speaker')),
  );
  const label = t(`voicemail.player.${output}`);

  return (
    <ActionButton
      variant="text"
      icon={output === 'speaker' ? 'volume-up' : 'hearing'}
      label={label}
      accessibilityLabel={t('voicemail.player.output', { output: label })}
      onPress={toggle.mutate}
    />
  );
}

/** The seek bar, with the times and the output switch under it. */
export function PlaybackTimeline() {
  const { t } = useTranslation();
  const { positionSec, durationSec, seekTo } = usePlayback();
  const hasLargeText = useHasLargeText();
  // While the thumb is held, the player's progress must not move it.
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;

  return (
    <View>
      <ValueSlider
        label={t('voicemail.player.position')}
        value={shownSec}
        maximumValue={durationSec}
        isDisabled={durationSec === undefined}
        onSlidingStart={setDraggedSec}
        // A screen reader changes the value without sliding.
        onValueChange={draggedSec === undefined ? seekTo : setDraggedSec}
        onSlidingComplete={targetSec => {
          setDraggedSec(undefined);
          seekTo(targetSec);
        }}
      />
      <View style={styles.times}>
        <AppText variant="detail" color="secondaryText" style={styles.time}>
          {formatClock(shownSec)}
        </AppText>
        {!hasLargeText && <OutputButton />}
        <AppText variant="detail" color="secondaryText" style={styles.time}>
          {durationSec === undefined ? '–:––' : formatClock(durationSec)}
        </AppText>
      </View>
      {hasLargeText && <OutputButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
});
