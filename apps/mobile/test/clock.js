import { TEST_NOW } from '@weather/core/testing';

/** Every test starts at this instant, and the clock stands still until the test moves it. */
export const NOW = TEST_NOW;

export const setNow = (ms) => jest.setSystemTime(ms);
