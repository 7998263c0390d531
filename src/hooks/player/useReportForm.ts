import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { describeIssue } from '@/i18n/validation';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { applyDraft, type ReportValues } from '@/logic/player/reportValues';

import { getAssignmentDraftKey } from './draftKeys';
import { createReportSchema, createReportValues } from './reportSchema';
import { useReportDraft } from './useReportDraft';
import { useDraftAccess } from '../useDraft';

export type ReportForm = UseFormReturn<ReportValues, unknown, CompletionReport>;

/**
 * The form of an assignment's report. Task Detail and the guided session each hold one and share
 * their values through a draft. Remount the caller when the task content changes.
 */
export function useReportForm(assignment: Assignment): ReportForm {
  const { readDraft, writeDraft } = useReportDraft(assignment);
  const { kind } = assignment.taskContent;
  const [initialValues] = useState(() => createReportValues(assignment));
  const [defaultValues] = useState(() => applyDraft(initialValues, readDraft(), kind));
  const form = useForm<ReportValues, unknown, CompletionReport>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(createReportSchema(assignment), { error: describeIssue }),
  });

  useFocusEffect(
    useCallback(() => {
      const storedValues = applyDraft(initialValues, readDraft(), kind);
      if (!isEqual(storedValues, form.getValues())) form.reset(storedValues, { keepFieldsRef: true });
      return form.subscribe({
        formState: { values: true },
        callback: ({ values }) => writeDraft(isEqual(values, initialValues) ? undefined : values),
      });
    }, [form, initialValues, kind, readDraft, writeDraft]),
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
