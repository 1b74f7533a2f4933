interface PlaybackState {
  /** The media URL of the one clip that plays. */
  playingUrl: string | null;
  isMuted: boolean;
}

const listeners = new Set<() => void>();
let state: PlaybackState = {playingUrl: null, isMuted: true};

export function getPlaybackState(): PlaybackState {
  return state;
}

export function updatePlayback(changes: Partial<PlaybackState>): void {
  state = {...state, ...changes};
  listeners.forEach(listener => listener());
}

export function subscribeToPlayback(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
