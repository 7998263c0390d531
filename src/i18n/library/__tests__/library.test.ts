import { KIND_DEFINITIONS } from '@/logic/kinds';
import { LANGUAGES } from '@/logic/model/common';
import { exerciseSchema, TASK_KINDS, taskContentSchema } from '@/logic/model/taskContent';
import { matchesSearchText } from '@/logic/text';

import { getBuiltInTemplates, getLibraryEntries } from '..';

describe.each(LANGUAGES)('language %s', (language) => {
  const entries = getLibraryEntries(language);
  const contents = getBuiltInTemplates(language).map((template) => template.taskContent);

  test('has at least 70 valid exercises, each with its own name and a short cue', () => {
    expect(entries.length).toBeGreaterThanOrEqual(70);
    expect(new Set(entries.map(({ exercise }) => exercise.name)).size).toBe(entries.length);
    for (const { exercise } of entries) {
      expect(exerciseSchema.parse(exercise)).toStrictEqual(exercise);
      expect(exercise.cue).toMatch(/^.{20,80}$/);
    }
  });

  test.each(TASK_KINDS)('kind %s has exercises and at least two valid templates', (kind) => {
    const kindContents = contents.filter((content) => content.kind === kind);
    expect(entries.filter(({ kinds }) => kinds.includes(kind)).length).toBeGreaterThanOrEqual(5);
    expect(kindContents.length).toBeGreaterThanOrEqual(2);
    for (const content of kindContents) {
      expect(taskContentSchema.parse(content)).toStrictEqual(content);
      const foreignFields = (['runPlan', 'circuit', 'painLimit'] as const).filter(
        (field) => content[field] !== null && field !== KIND_DEFINITIONS[kind].planField,
      );
      expect(foreignFields).toEqual([]);
    }
  });

  test('rehab templates refer to the physiotherapist', () => {
    for (const { description } of contents.filter(({ kind }) => kind === 'rehab')) {
      expect(description).toMatch(/physiotherap/i);
    }
  });

  test.each(['side plank', 'SEITSTUTZ'])('the search text "%s" finds the side plank', (searchText) => {
    const matches = entries.filter((entry) => matchesSearchText(entry.searchText, searchText));
    expect(matches.map(({ id }) => id)).toEqual(['sidePlank']);
  });
});
