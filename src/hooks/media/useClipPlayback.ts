import {useSyncExternalStore} from 'react';
import {
  getPlaybackState,
  subscribeToPlayback,
  updatePlayback,
} from '../../services/media/playback';

interface ClipPlayback {
  isPlaying: boolean;
  isMuted: boolean;
  /** Playing a clip pauses every other clip. */
  togglePlaying(): void;
  toggleMuted(): void;
}

export function useClipPlayback(url: string): ClipPlayback {
  const {playingUrl, isMuted} = useSyncExternalStore(
    subscribeToPlayback,
    getPlaybackState,
  );
  const isPlaying = playingUrl === url;
  return {
    isPlaying,
    isMuted,
    togglePlaying: () => updatePlayback({playingUrl: isPlaying ? null : url}),
    toggleMuted: () => updatePlayback({isMuted: !isMuted}),
  };
}
