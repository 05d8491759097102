import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import ALERT_SOUND from '@/assets/sounds/on_scene_alert.wav';

// Created on first use, so launch does no audio work.
let player: AudioPlayer | undefined;

export async function playAlertSound(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  if (player) await player.seekTo(0);
  else player = createAudioPlayer(ALERT_SOUND);
  // The library halves the volume during an interruption, and does not always restore it.
  player.volume = 1;
  player.play();
}
