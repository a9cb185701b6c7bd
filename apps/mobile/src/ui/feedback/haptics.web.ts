/** A browser can only buzz, which is too coarse for these. */
export const haptics = { tick: (): void => {}, success: (): void => {} };
