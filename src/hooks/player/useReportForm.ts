import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useCallback, useMemo, useState } from 'react';
import { type FieldPath, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { describeIssue } from '@/i18n/validation';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { applyDraft, type ReportValues } from '@/logic/player/reportValues';

import { getAssignmentDraftKey } from './draftKeys';
import { createReportSchema, createReportValues } from './reportSchema';
import { useReportDraft } from './useReportDraft';
import { useDraftAccess } from '../useDraft';

export type ReportForm = UseFormReturn<ReportValues, unknown, CompletionReport>;

function listErrorPaths(errors: object | undefined): string[] {
  return Object.entries(errors ?? {}).flatMap(([key, error]: [string, object | undefined]) =>
    error && 'message' in error ? [key] : listErrorPaths(error).map((path) => `${key}.${path}`),
  );
}

/** react-hook-form revalidates only the field that is typed in, but a change can also resolve another field's error. */
function clearResolvedErrors(form: ReportForm, errors: object | undefined, schema: z.ZodType): void {
  const errorPaths = listErrorPaths(errors) as FieldPath<ReportValues>[];
  if (errorPaths.length === 0) return;
  const issuePaths = new Set(
    schema.safeParse(form.getValues()).error?.issues.map(({ path }) => path.join('.')),
  );
  form.clearErrors(errorPaths.filter((path) => !issuePaths.has(path)));
}

/**
 * The form of an assignment's report. Task Detail and the guided session each hold one and share
 * their values through a draft. Remount the caller when the task content changes.
 */
export function useReportForm(assignment: Assignment): ReportForm {
  const { readDraft, writeDraft } = useReportDraft(assignment);
  const { kind } = assignment.taskContent;
  const [initialValues] = useState(() => createReportValues(assignment));
  const [defaultValues] = useState(() => applyDraft(initialValues, readDraft(), kind));
  const schema = useMemo(() => createReportSchema(assignment), [assignment]);
  const form = useForm<ReportValues, unknown, CompletionReport>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: describeIssue }),
  });

  useFocusEffect(
    useCallback(() => {
      const storedValues = applyDraft(initialValues, readDraft(), kind);
      if (!isEqual(storedValues, form.getValues())) form.reset(storedValues, { keepFieldsRef: true });
      return form.subscribe({
        formState: { values: true },
        callback: ({ values, errors }) => {
          writeDraft(isEqual(values, initialValues) ? undefined : values);
          clearResolvedErrors(form, errors, schema);
        },
      });
    }, [form, initialValues, kind, readDraft, writeDraft, schema]),
  );
  return form;
}

/** Returns a function that reads the draft of an open assignment as a report; undefined if there is none or it is invalid. */
export function useDraftReportReader(
  assignment: Assignment | null | undefined,
): () => CompletionReport | undefined {
  const { readDraft } = useDraftAccess<ReportValues>(getAssignmentDraftKey(assignment?.id ?? '', 'report'));
  return () => (assignment ? createReportSchema(assignment).safeParse(readDraft()).data : undefined);
}
