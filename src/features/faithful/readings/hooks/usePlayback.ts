import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { findAudioUri } from '@/features/faithful/day-bundles';
import type { AudioPlayer, AudioTrack, PlaybackStatus } from '@/services/device/audio';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

const RATES = [1, 1.25, 1.5, 0.75];
const IDLE_STATUS: PlaybackStatus = {
  isPlaying: false,
  isLoading: false,
  hasFailed: false,
  positionSeconds: 0,
  durationSeconds: 0,
};

/** Plays one recording. Nothing loads before the first play, and unmounting releases the player. */
export function usePlayback(track: AudioTrack, shouldAutoplay: boolean) {
  const { audio, files } = useDeviceServices();
  const playerRef = useRef<AudioPlayer>(null);
  const [loadCount, setLoadCount] = useState(shouldAutoplay ? 1 : 0);
  const [status, setStatus] = useState(IDLE_STATUS);
  const [rate, setRate] = useState(1);

  const createPlayer = useEffectEvent(async () => {
    const uri = await findAudioUri(files, track.uri);
    const player = await audio.createPlayer({ ...track, uri }, setStatus);
    player.setRate(rate);
    return player;
  });

  useEffect(() => {
    if (loadCount === 0) return;
    let isCurrent = true;
    createPlayer().then(
      (player) => {
        if (!isCurrent) return player.release();
        playerRef.current = player;
        player.play();
      },
      () => setStatus({ ...IDLE_STATUS, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
      playerRef.current?.release();
      playerRef.current = null;
    };
  }, [loadCount]);

  function togglePlayback(): void {
    if (loadCount === 0 || status.hasFailed) {
      setStatus({ ...IDLE_STATUS, isLoading: true });
      setLoadCount(loadCount + 1);
    } else if (status.isPlaying) {
      playerRef.current?.pause();
    } else {
      playerRef.current?.play();
    }
  }

  function selectNextRate(): void {
    const nextRate = RATES[RATES.indexOf(rate) + 1] ?? 1;
    setRate(nextRate);
    playerRef.current?.setRate(nextRate);
  }

  function seekTo(positionSeconds: number): void {
    setStatus({ ...status, positionSeconds });
    playerRef.current?.seekTo(positionSeconds);
  }

  return { status, rate, togglePlayback, selectNextRate, seekTo };
}
