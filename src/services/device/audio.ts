import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface AudioTrack {
  uri: string;
  title: string;
  subtitle: string;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  positionSeconds: number;
  durationSeconds: number;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
  setRate(rate: number): void;
  release(): void;
}

export interface AudioService {
  createPlayer(track: AudioTrack, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayer>;
}

export const audioService: AudioService = {
  async createPlayer(track, onStatus) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const player = createAudioPlayer({ uri: track.uri });
    let hasFailed = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // Only one update carries the error, and the next looks like a player that is still loading.
      hasFailed ||= Boolean(status.error);
      if (status.didJustFinish) {
        player.pause();
        void player.seekTo(0);
      }
      onStatus({
        isPlaying: status.playing,
        isLoading: !hasFailed && (!status.isLoaded || status.isBuffering),
        hasFailed,
        positionSeconds: status.currentTime,
        durationSeconds: status.duration || 0,
      });
    });
    // Without lock-screen controls, Android stops background playback after about 3 minutes.
    player.setActiveForLockScreen(true, { title: track.title, artist: track.subtitle });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (seconds) => void player.seekTo(seconds),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        // `remove` only unregisters the player, which keeps its decoder until it is released.
        player.release();
      },
    };
  },
};
