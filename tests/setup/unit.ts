import fc from "fast-check";
import { START_TIME } from "../factories";

declare global {
  /** Sets the process's IANA time zone, or restores the original one. */
  function setTimeZone(timeZone?: string): void;
}

fc.configureGlobal({ seed: 20270112 });

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
  setTimeZone();
});
