import { z } from 'zod';

import { i18n } from '@/i18n';
import { type AssigneeOptions, buildAssignees, findEmptySelectionField } from '@/logic/editor/assigneeValues';
import { hasCircuit } from '@/logic/editor/exerciseFields';
import { type ContentValues, contentValuesSchema, type TaskFormValues } from '@/logic/editor/formValues';
import { buildSchedule, findScheduleIssue } from '@/logic/editor/scheduleValues';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { Assignees, TaskSchedule } from '@/logic/model/task';
import { type TaskContent, taskContentSchema } from '@/logic/model/taskContent';
import { mergeTaskContent } from '@/logic/planning/mergeEdits';
import type { TaskDefinition } from '@/logic/planning/taskEdits';

import { createContentValues } from './createFormValues';
import {
  circuitFieldsSchema,
  exerciseFieldsSchema,
  pickActiveExerciseValues,
  runPlanFieldsSchema,
} from './fieldSchemas';
import { suggestTitle } from './suggestTitle';

/** What the kind does not have stays in the form, but is neither validated nor saved. */
function pickActiveContentValues(content: ContentValues): unknown {
  const { planField } = KIND_DEFINITIONS[content.kind];
  return {
    ...content,
    title: content.title ?? suggestTitle(content),
    exercises: content.exercises.map((exercise) => pickActiveExerciseValues(exercise, content)),
    runPlan: planField === 'runPlan' ? content.runPlan : null,
    circuit: hasCircuit(content) ? content.circuit : null,
    painLimit: planField === 'painLimit' ? content.painLimit : null,
  };
}

export const contentFormSchema = contentValuesSchema.transform(pickActiveContentValues).pipe(
  taskContentSchema.extend({
    exercises: z.array(exerciseFieldsSchema).pipe(taskContentSchema.shape.exercises),
    runPlan: runPlanFieldsSchema.nullable(),
    circuit: circuitFieldsSchema.nullable(),
  }),
);

/**
 * The form normalizes content, for example `sets: 1` to no `sets`. A field without a change by the user
 * must stay identical, or it would replace that field of individually edited dates and concurrent edits.
 */
function restoreUnchangedContent(taskContent: TaskContent, savedContent?: TaskContent): TaskContent {
  const base = savedContent && contentFormSchema.safeParse(createContentValues(savedContent)).data;
  return base ? mergeTaskContent({ base, preferred: taskContent, other: savedContent }) : taskContent;
}

interface TaskFormOptions extends AssigneeOptions {
  timeZone: string;
  /** Absent for a new task. */
  savedContent?: TaskContent;
}

export function createTaskFormSchema(options: TaskFormOptions): z.ZodType<TaskDefinition, TaskFormValues> {
  const { timeZone, savedContent } = options;
  const isEditing = savedContent !== undefined;
  return z
    .custom<TaskFormValues>()
    .transform(({ taskContent, schedule, assignees }) => ({
      taskContent,
      schedule: buildSchedule(schedule, timeZone),
      assignees: buildAssignees(assignees, taskContent.kind, options),
    }))
    .pipe(
      z.object({
        taskContent: contentFormSchema.transform((taskContent) =>
          restoreUnchangedContent(taskContent, savedContent),
        ),
        schedule: z.custom<TaskSchedule>().superRefine((schedule, context) => {
          const issue = findScheduleIssue(schedule, { timeZone, isEditing, currentTimeMs: Date.now() });
          if (!issue) return;
          context.addIssue({
            code: 'custom',
            path: [issue.field],
            message: i18n.t(`editor.errors.${issue.reason}`),
          });
        }),
        assignees: z.custom<Assignees>().superRefine((assignees, context) => {
          const field = findEmptySelectionField(assignees);
          if (!field) return;
          context.addIssue({ code: 'custom', path: [field], message: i18n.t(`editor.errors.${field}`) });
        }),
      }),
    );
}
