import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { AudioPlayerProps } from '../../src/domain/platform/audio';
import type { FakeContext } from './fake-phone';

const FILE_DURATION_SEC = 42;

/** A silent player. Tests read `audio.player`, and call its callbacks in place of the system. */
export function createFakeAudioPlatform({ activity }: FakeContext) {
  const audio: { player?: AudioPlayerProps } = {};

  function AudioPlayer(props: AudioPlayerProps) {
    const reportLoad = useEffectEvent(() => props.onLoad(FILE_DURATION_SEC));
    useImperativeHandle(props.ref, () => ({
      seekTo: positionSec => activity.recordActivity('seek', String(positionSec)),
    }));
    useEffect(() => reportLoad(), []);
    useEffect(() => {
      audio.player = props;
      return () => {
        audio.player = undefined;
      };
    });
    return null;
  }

  return { AudioPlayer, audio };
}
