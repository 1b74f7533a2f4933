import {onlineManager} from '@tanstack/react-query';

/** Starts each test of the file online and on a fake clock. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')});
    onlineManager.setOnline(true);
  });
  afterEach(() => jest.useRealTimers());
}

/** Settles pending promises, and runs the timers that are due within `durationMs`. */
export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
