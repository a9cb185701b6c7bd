import manifest from '../../../package.json';

export const { name: NAME, version: VERSION } = manifest;
