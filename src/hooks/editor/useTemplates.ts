import { randomUUID } from 'expo-crypto';

import { createTemplatesQuery } from '@/firebase/queries/editor';
import type { Template } from '@/logic/model/task';
import { pickTaskContent, type TaskContent } from '@/logic/model/taskContent';
import { getTeamCollectionPath, getTeamDocumentPath } from '@/logic/paths';
import { sortByValue } from '@/logic/sorting';
import { enqueueUpload, getSession } from '@/store/session';

import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery, useMappedResult } from '../useLiveQuery';
import { usePendingWrites } from '../usePendingWrites';

function sortTemplates(templates: Template[]): Template[] {
  return sortByValue(templates, (template) => template.createdAt, 'descending');
}

/** The team's templates with pending uploads applied, newest first. */
export function useTemplates() {
  const { teamId } = useActiveTeam();
  const result = usePendingWrites(
    useLiveQuery(createTemplatesQuery(teamId)),
    getTeamCollectionPath(teamId, 'templates'),
  );
  return useMappedResult(result, sortTemplates);
}

/** Also restores a template after `deleteTemplate`. */
export async function writeTemplate(template: Template): Promise<void> {
  const path = getTeamDocumentPath(template.teamId, 'templates', template.id);
  await enqueueUpload({
    clientId: path,
    label: template.taskContent.title,
    writes: [{ type: 'set', path, data: template }],
  });
}

/** Creates a team template whose author is the signed-in user. */
export function saveTemplate(teamId: string, taskContent: TaskContent): Promise<void> {
  return writeTemplate({
    id: randomUUID(),
    teamId,
    authorId: getSession().userId,
    taskContent: pickTaskContent(taskContent),
    createdAt: Date.now(),
  });
}

/** The security rules allow this to the template's author only. */
export async function deleteTemplate(template: Template): Promise<void> {
  const path = getTeamDocumentPath(template.teamId, 'templates', template.id);
  await enqueueUpload({
    clientId: path,
    label: template.taskContent.title,
    writes: [{ type: 'delete', path }],
  });
}
