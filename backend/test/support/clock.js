import { onTestFinished, vi } from 'vitest';

/** Sets the server's clock until the end of the test. Timers stay real. */
export const setCurrentTime = instant => {
  vi.setSystemTime(new Date(instant));
  onTestFinished(() => vi.useRealTimers());
};
