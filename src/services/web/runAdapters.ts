import type { RunServices } from '../run';

export function createRunAdapters(): RunServices {
  return {};
}
