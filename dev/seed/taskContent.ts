import type { TaskContent } from '@/logic/model/taskContent';

export function buildTaskContent(overrides: Partial<TaskContent> = {}): TaskContent {
  return {
    title: 'Hips and hamstrings',
    kind: 'stretching',
    description: '',
    exercises: [],
    runPlan: null,
    circuit: null,
    painLimit: null,
    ...overrides,
  };
}
