import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { createAlarm } from "./alarm";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
}));

const getPlayer = () => jest.mocked(createAudioPlayer).mock.results[0]!.value;

it("plays in silent mode", () => {
  createAlarm();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it("loops the chime and the vibration on start", () => {
  createAlarm().start();

  expect(getPlayer().loop).toBe(true);
  expect(getPlayer().play).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it("releases the player and cancels the vibration on stop", () => {
  const alarm = createAlarm();
  alarm.start();

  alarm.stop();

  expect(getPlayer().release).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
