import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm, useWatch } from 'react-hook-form';

import { useDraftAccess } from '../useDraft';

/** A form whose changed fields are kept under `draftKey` until `deleteDraft` or `discardChanges`. */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  resolver: Resolver<Values>,
  savedValues: Values,
) {
  const { readDraft, writeDraft } = useDraftAccess<Partial<Values>>(draftKey);
  const [initialValues] = useState(savedValues);
  const [restoredDraft, setRestoredDraft] = useState(readDraft);
  const form = useForm({
    resolver,
    defaultValues: { ...initialValues, ...restoredDraft } as DefaultValues<Values>,
  });

  const changedEntries = Object.entries(useWatch({ control: form.control })).filter(
    ([name, value]) => !isEqual(value, initialValues[name]),
  );
  // As JSON, the changes compare by value, so a render after `deleteDraft` does not store them again.
  const changesJson = changedEntries.length > 0 ? JSON.stringify(Object.fromEntries(changedEntries)) : null;
  useEffect(() => writeDraft(changesJson ? JSON.parse(changesJson) : undefined), [changesJson, writeDraft]);

  return {
    form,
    isRestored: restoredDraft !== undefined,
    deleteDraft: () => writeDraft(undefined),
    discardChanges(): void {
      form.reset(initialValues);
      setRestoredDraft(undefined);
    },
  };
}
