import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { START_TIME } from "../factories";

const css = readFileSync(`build/styles/${Platform.OS}.css`, "utf8");
let consoleError: jest.SpyInstance;

setupAllComponents();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  registerCSS(css, { inlineRem: 16 });
  consoleError = jest.spyOn(console, "error").mockImplementation();
});

// A test that expects an error clears the mock once it has asserted on it.
afterEach(() => {
  expect(consoleError.mock.calls).toEqual([]);
});
