import type { Feature } from '../feature';

export const assignmentFeature: Feature = {};
