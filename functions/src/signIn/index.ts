import type { Feature } from '../feature';

export const signInFeature: Feature = {};
