import { useEffect, useImperativeHandle, useState } from 'react';
import type { AudioPlatform, AudioPlayerProps } from '../../src/domain/platform/audio';
import type { FakePlatform } from '../fakes/fake-platform';

/** Plays through an audio element. A browser has no earpiece, so that output is only quieter. */
export function createBrowserAudioPlatform({ activity }: FakePlatform): AudioPlatform {
  function AudioPlayer({ ref, uri, isPaused, output, ...events }: AudioPlayerProps) {
    const [audio] = useState(() => new Audio());
    const [isLoaded, setIsLoaded] = useState(false);

    useImperativeHandle(ref, () => ({ seekTo: positionSec => (audio.currentTime = positionSec) }));

    useEffect(() => {
      audio.volume = output === 'earpiece' ? 0.2 : 1;
      audio.onloadedmetadata = () => {
        setIsLoaded(true);
        events.onLoad(audio.duration);
      };
      audio.onplay = () =>
        activity.recordActivity('audio', `${uri.split('/').at(-1)} on the ${output}`);
      audio.ontimeupdate = () => events.onProgress(audio.currentTime);
      audio.onended = events.onEnd;
      audio.onerror = events.onError;
      return () => {
        audio.onloadedmetadata = audio.ontimeupdate = audio.onended = audio.onerror = null;
      };
    });

    useEffect(() => {
      // Chromium seeks in a blob, but not in a URL that is served without byte ranges.
      const blobUrl = fetch(uri).then(async response => URL.createObjectURL(await response.blob()));
      void blobUrl.then(url => (audio.src = url));
      return () => void blobUrl.then(url => URL.revokeObjectURL(url));
    }, [audio, uri]);

    useEffect(() => {
      if (!isLoaded || isPaused) {
        return undefined;
      }
      // `play` rejects when a pause overtakes it. A decoding failure arrives as an error event.
      void Promise.allSettled([audio.play()]);
      return () => audio.pause();
    }, [audio, isLoaded, isPaused]);

    return null;
  }

  return { AudioPlayer };
}
