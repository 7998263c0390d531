import type { RunServices } from '../run';
import { createWebLocationSource } from './locationSource';
import { unavailableStepCounter } from '../shared/runAdapters';

export function createRunAdapters(): RunServices {
  return { locationSource: createWebLocationSource(), stepCounter: unavailableStepCounter, RouteMap: null };
}
