import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { useStore } from 'zustand';
import { getAudioOutputStore } from '../../../data/store/audio-output.store';
import { AppError } from '../../../domain/errors';
import type { AudioPlayerHandle } from '../../../domain/platform/audio';
import type { Voicemail } from '../../../domain/voicemail/voicemail';
import { loadRecording, setVoicemailsHeard } from '../../../infrastructure/queries/voicemail.query';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRequiredContext } from '../../providers/contexts';

interface PlaybackState {
  voicemailId: string | undefined;
  isPaused: boolean;
  positionSec: number;
  /** Undefined until the file is loaded. */
  durationSec?: number;
  hasEnded?: boolean;
  error?: Error | null;
}

interface Playback extends PlaybackState {
  /** Also retries after an error, and starts over at the end. */
  startPlayback: () => void;
  pausePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

const PlaybackContext = createContext<Playback | undefined>(undefined);

export function usePlayback(): Playback {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

function useRecording(message: Voicemail | undefined) {
  const app = useApp();
  const routerId = useRouterId();
  return useQuery({
    queryKey: ['recording', routerId, message?.id],
    queryFn: message?.audioPath ? () => loadRecording(app, routerId, message) : skipToken,
    gcTime: 0,
    // An automatic retry would start the sound when nobody expects it.
    refetchOnWindowFocus: false,
  });
}

function useMarkHeardOnPlay(message: Voicemail | undefined, isPlaying: boolean): void {
  const isOffline = useIsOffline();
  const marking = useRouterMutation(setVoicemailsHeard);
  const markHeard = useEffectEvent(() => {
    if (message && !message.heard && !isOffline) {
      marking.mutate({ messages: [message], heard: true });
    }
  });
  useEffect(() => {
    if (isPlaying) {
      markHeard();
    }
  }, [isPlaying]);
}

/** Plays `message`. It stands outside the list, because the list unmounts rows that scroll away. */
export function PlaybackProvider({
  message,
  shouldPlay,
  children,
}: PropsWithChildren<{ message: Voicemail | undefined; shouldPlay: boolean }>) {
  const { platform, storage } = useApp();
  const output = useStore(getAudioOutputStore(storage));
  const recording = useRecording(message);
  const playerRef = useRef<AudioPlayerHandle>(null);

  const initialState = { voicemailId: message?.id, isPaused: !shouldPlay, positionSec: 0 };
  const [state, setState] = useState<PlaybackState>(initialState);
  if (state.voicemailId !== message?.id) {
    setState(initialState);
  }
  const updateState = useCallback(
    (changes: Partial<PlaybackState>) => setState(current => ({ ...current, ...changes })),
    [],
  );
  const pausePlayback = useCallback(() => updateState({ isPaused: true }), [updateState]);

  function seekTo(positionSec: number) {
    playerRef.current?.seekTo(positionSec);
    updateState({ positionSec, hasEnded: positionSec === state.durationSec });
  }

  function startPlayback() {
    if (recording.isError) {
      void recording.refetch();
    }
    if (state.hasEnded) {
      seekTo(0);
    }
    updateState({ isPaused: false, error: undefined });
  }

  useMarkHeardOnPlay(message, !state.isPaused && state.durationSec !== undefined);
  // Playback stops when another screen or app comes to the front, and does not resume by itself.
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));
  useEffect(() => platform.lifecycle.subscribe(pausePlayback), [platform, pausePlayback]);

  const error = recording.error ?? state.error;
  return (
    <PlaybackContext
      value={{
        ...state,
        error,
        isPaused: state.isPaused || Boolean(error),
        startPlayback,
        pausePlayback,
        seekTo,
      }}
    >
      {children}
      {recording.data && !error ? (
        <platform.AudioPlayer
          key={recording.data}
          ref={playerRef}
          uri={recording.data}
          isPaused={state.isPaused}
          output={output}
          onLoad={durationSec => updateState({ durationSec })}
          onProgress={positionSec => updateState({ positionSec })}
          onEnd={() => updateState({ isPaused: true, hasEnded: true })}
          onInterrupt={pausePlayback}
          onError={() =>
            setState({
              ...initialState,
              error: new AppError('playbackFailed', 'AudioPlayer reported an error'),
            })
          }
        />
      ) : null}
    </PlaybackContext>
  );
}
