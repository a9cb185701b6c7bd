import { mix } from './color';
import type { Sky } from './sky';

export interface Palette {
  page: string;
  card: string;
  /** Insets, tracks and pressed rows. */
  well: string;
  line: string;
  ink: string;
  inkSoft: string;
  accent: string;
  onAccent: string;
  rain: string;
  /** For shapes, not text. */
  sun: string;
  skyTop: string;
  horizon: string;
  land: string;
}

type Seed = [page: string, ink: string, accent: string, skyTop: string, horizon: string, land: string];

const LIGHT: Record<Sky, Seed> = {
  sun: ['#fff2dc', '#43260f', '#ab3a14', '#ffcfae', '#fff0c2', '#bcd98e'],
  cloud: ['#e6f2f1', '#143841', '#136273', '#b3d8e6', '#e4f3ee', '#9ccfb2'],
  rain: ['#e3edfb', '#162a50', '#2252ab', '#aac6ef', '#d9e8f9', '#8fc5bd'],
  snow: ['#ebf0fc', '#1e2a55', '#3a51ad', '#b7cdf4', '#e3e6fb', '#fbfcff'],
  storm: ['#e9e6f6', '#252047', '#54419f', '#bcb8e2', '#dfd9ef', '#94b3b8'],
  fog: ['#edf0ea', '#263532', '#37625a', '#c3d1d1', '#e9ece3', '#b2c8b6'],
  dusk: ['#f6ebf7', '#38204d', '#7a3799', '#d0bdf2', '#ffdcd0', '#c3a3d9'],
  night: ['#e7e7fb', '#1f1e4d', '#4843ad', '#1d1d52', '#47449a', '#8583d2'],
};

const DARK: Record<Sky, Seed> = {
  sun: ['#271d35', '#fff2e2', '#ffc58f', '#3d3166', '#83505c', '#523a5c'],
  cloud: ['#15262e', '#e8f6f6', '#92d8e0', '#1f3c50', '#3a626e', '#23463f'],
  rain: ['#151f38', '#e9f0ff', '#a3c4ff', '#1e3058', '#395587', '#1f3d52'],
  snow: ['#1b2140', '#eff2ff', '#b8c8ff', '#27325f', '#47528a', '#7f8bbd'],
  storm: ['#1d1932', '#f0ecff', '#c6b6ff', '#27214b', '#52477f', '#2b2f50'],
  fog: ['#1b2628', '#edf4ef', '#abd6c6', '#2a3b41', '#4a5e61', '#2c413d'],
  dusk: ['#251a38', '#fbeeff', '#e3b5fa', '#37285f', '#7a4670', '#4b3570'],
  night: ['#15152f', '#efeeff', '#bdb9ff', '#191947', '#464294', '#262759'],
};

function grow([page, ink, accent, skyTop, horizon, land]: Seed, dark: boolean): Palette {
  // A touch of lilac keeps dark surfaces dusky, where the accent alone would turn them grey or brown.
  const glow = mix(accent, '#a79cff', 0.5);
  const card = dark ? mix(page, glow, 0.1) : mix(page, '#ffffff', 0.84);
  return {
    page,
    card,
    well: dark ? mix(page, glow, 0.2) : mix(page, accent, 0.035),
    line: mix(card, accent, dark ? 0.18 : 0.14),
    ink,
    inkSoft: mix(ink, page, dark ? 0.1 : 0.14),
    accent,
    onAccent: dark ? page : '#ffffff',
    rain: dark ? '#94c4ff' : '#1f5fb8',
    sun: '#ffbe3d',
    skyTop,
    horizon,
    land,
  };
}

export const paletteFor = (sky: Sky, dark: boolean): Palette => grow((dark ? DARK : LIGHT)[sky], dark);
