import { ensureChromium } from './support/chromium.js';

ensureChromium();
