import type { AudioService } from '@/services/device/audio';

const STATUS_EVENTS = [
  'play',
  'playing',
  'pause',
  'canplay',
  'timeupdate',
  'durationchange',
  'error',
];

export const browserAudioService: AudioService = {
  async createPlayer(track, onStatus) {
    const audio = new Audio(track.uri);
    const listeners = new AbortController();
    const reportStatus = () =>
      onStatus({
        isPlaying: !audio.paused,
        isLoading: audio.readyState < audio.HAVE_FUTURE_DATA,
        hasFailed: audio.error !== null,
        positionSeconds: audio.currentTime,
        durationSeconds: audio.duration || 0,
      });
    for (const name of STATUS_EVENTS)
      audio.addEventListener(name, reportStatus, { signal: listeners.signal });
    audio.onended = () => (audio.currentTime = 0);

    return {
      play: () => void audio.play().catch(() => audio.dispatchEvent(new Event('pause'))),
      pause: () => audio.pause(),
      seekTo: (seconds) => (audio.currentTime = seconds),
      setRate: (rate) => (audio.playbackRate = rate),
      release() {
        listeners.abort();
        audio.pause();
      },
    };
  },
};
