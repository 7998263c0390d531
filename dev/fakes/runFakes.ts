import type { RunServices } from '@/services/run';

export function createRunFakes(_adapters: RunServices): Partial<RunServices> {
  return {};
}
