import { restrictExercise } from '@/logic/editor/exerciseFields';
import type { Language } from '@/logic/model/common';
import type { Exercise, TaskContent } from '@/logic/model/taskContent';

import * as de from './de';
import * as en from './en';
import { EXERCISE_DEFINITIONS, type ExerciseDefinition, type ExerciseId } from './exercises';
import { TEMPLATE_DEFINITIONS, type TemplateDefinition, type TemplateId } from './templates';

const TEXTS_BY_LANGUAGE = { en, de } satisfies Record<Language, unknown>;

interface LibraryEntry {
  id: ExerciseId;
  kinds: ExerciseDefinition['kinds'];
  exercise: Exercise;
  /** The name in every language, because German coaches also use the English names. */
  searchText: string;
}

export interface BuiltInTemplate {
  id: TemplateId;
  taskContent: TaskContent;
}

function getLibraryEntry(id: ExerciseId, language: Language): LibraryEntry {
  const { kinds, ...defaultValues }: ExerciseDefinition = EXERCISE_DEFINITIONS[id];
  return {
    id,
    kinds,
    exercise: { libraryId: id, ...TEXTS_BY_LANGUAGE[language].exercises[id], ...defaultValues },
    searchText: Object.values(TEXTS_BY_LANGUAGE)
      .map((texts) => texts.exercises[id].name)
      .join('|'),
  };
}

export function getLibraryEntries(language: Language): LibraryEntry[] {
  return (Object.keys(EXERCISE_DEFINITIONS) as ExerciseId[]).map((id) => getLibraryEntry(id, language));
}

export function getBuiltInTemplates(language: Language): BuiltInTemplate[] {
  return (Object.keys(TEMPLATE_DEFINITIONS) as TemplateId[]).map((id) => {
    const { kind, exerciseIds, ...plan }: TemplateDefinition = TEMPLATE_DEFINITIONS[id];
    const exercises = exerciseIds.map((exerciseId) =>
      restrictExercise(getLibraryEntry(exerciseId, language).exercise, kind),
    );
    const texts = TEXTS_BY_LANGUAGE[language].templates[id];
    return {
      id,
      taskContent: { ...texts, kind, exercises, runPlan: null, circuit: null, painLimit: null, ...plan },
    };
  });
}
