import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Vibration } from "react-native";
import type { ToggleService } from "../services";

/** Pause, vibration and pause in milliseconds. iOS uses only the pauses. */
const VIBRATION_PATTERN = [0, 400, 1600];

export function createAlarm(): ToggleService {
  let player: AudioPlayer | null = null;
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });

  return {
    start: () => {
      player = createAudioPlayer(require("@assets/sounds/chime.wav"));
      player.loop = true;
      player.play();
      Vibration.vibrate(VIBRATION_PATTERN, true);
    },
    stop: () => {
      player?.pause();
      player?.release();
      player = null;
      Vibration.cancel();
    },
  };
}
