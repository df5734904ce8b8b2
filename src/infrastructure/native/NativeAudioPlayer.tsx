import { useImperativeHandle, useMemo, useRef } from 'react';
import Video, { type VideoRef } from 'react-native-video';
import type { AudioPlayerProps } from '../../domain/platform/audio';

export function NativeAudioPlayer({
  ref,
  uri,
  isPaused,
  output,
  onLoad,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: AudioPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(
    ref,
    () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      // The earpiece puts the whole phone into call mode, which a paused player must not keep.
      audioOutput={isPaused ? 'speaker' : output}
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          onInterrupt();
        }
      }}
      onError={onError}
    />
  );
}
