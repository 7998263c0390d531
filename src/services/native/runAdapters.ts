import type { AppConfig } from '../config';
import type { RunServices } from '../run';

export function createRunAdapters(_config: AppConfig): RunServices {
  return {};
}
