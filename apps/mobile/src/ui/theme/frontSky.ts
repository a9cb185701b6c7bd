import { create } from 'zustand';
import type { Sky } from './sky';
import { HOUSE_SKY } from './theme';

/** The sky of the screen in front, for the parts that lie outside it, such as the tab bar. */
export const useFrontSky = create<{ sky: Sky }>(() => ({ sky: HOUSE_SKY }));
