import type { Feature } from '../feature';

export const taskFeature: Feature = {};
