import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { deleteTemplate, useTemplates, writeTemplate } from '@/hooks/editor/useTemplates';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRunPlan, joinParts } from '@/i18n/describeTask';
import { type BuiltInTemplate, getBuiltInTemplates } from '@/i18n/library';
import { groupByKind, orderKinds } from '@/logic/editor/kindSections';
import type { Template } from '@/logic/model/task';
import type { TaskContent, TaskKind } from '@/logic/model/taskContent';
import { matchesSearchText } from '@/logic/text';
import { showUndoToast } from '@/store/overlays';

import { KindFilter } from './KindFilter';
import { SheetList } from './SheetList';
import { KindTile } from '../task/KindLabel';
import { IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface TemplateSheetProps {
  /** The task's kind, whose built-in templates come first. */
  kind: TaskKind;
  onSelect(taskContent: TaskContent): void;
  onClose(): void;
}

function TemplateRow({ template, onPress }: { template: Template | BuiltInTemplate; onPress(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { userId } = useActiveTeam();
  const roster = useRoster().data;
  const { title, kind, exercises, runPlan, circuit } = template.taskContent;
  const teamTemplate = 'authorId' in template ? template : null;

  async function deleteWithUndo(deletedTemplate: Template): Promise<void> {
    await deleteTemplate(deletedTemplate);
    showUndoToast(t('editor.templates.deleted'), () => writeTemplate(deletedTemplate));
  }

  return (
    <ListRow
      title={title}
      subtitle={joinParts([
        runPlan && describeRunPlan(runPlan, t, formatter),
        exercises.length && t('task.exerciseCount', { count: exercises.length }),
        circuit && t('editor.circuit.roundCount', { count: circuit.rounds }),
        teamTemplate && roster?.membershipsByUserId.get(teamTemplate.authorId)?.displayName,
      ])}
      leading={<KindTile kind={kind} />}
      onPress={onPress}
      action={
        teamTemplate?.authorId === userId && (
          <IconButton
            icon={Trash}
            label={t('editor.templates.delete', { title })}
            onPress={() => deleteWithUndo(teamTemplate)}
          />
        )
      }
    />
  );
}

export function TemplateSheet({ kind, onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const templatesResult = useTemplates();
  const [searchText, setSearchText] = useState('');
  const [filterKind, setFilterKind] = useState<TaskKind | null>(null);
  const kinds = orderKinds(kind);

  function isMatch({ taskContent }: Template | BuiltInTemplate): boolean {
    const searchedText = `${taskContent.title}|${t(`task.kinds.${taskContent.kind}`)}`;
    return (
      (filterKind === null || taskContent.kind === filterKind) && matchesSearchText(searchedText, searchText)
    );
  }

  const builtInSections = groupByKind(
    getBuiltInTemplates(language).filter(isMatch),
    kinds,
    ({ taskContent }) => [taskContent.kind],
  );

  return (
    <Sheet hasOwnScrolling title={t('editor.templates.title')} onClose={onClose}>
      <SearchField label={t('editor.templates.search')} onSearch={setSearchText} />
      <KindFilter kinds={kinds} value={filterKind} onChange={setFilterKind} />
      <SheetList<Template | BuiltInTemplate>
        key={`${filterKind}:${searchText}`}
        sections={[
          { title: t('editor.templates.team'), items: templatesResult.data?.filter(isMatch) ?? [] },
          ...builtInSections.map((section) => ({ ...section, title: t(`task.kinds.${section.kind}`) })),
        ]}
        getItemKey={(template) => template.id}
        emptyText={t('editor.templates.noMatches')}
        header={
          templatesResult.error && (
            <Notice
              severity="error"
              message={t('editor.templates.loadFailed')}
              action={{ label: t('common.retry'), onPress: templatesResult.retryQuery }}
            />
          )
        }
        renderItem={(template) => (
          <TemplateRow template={template} onPress={() => onSelect(template.taskContent)} />
        )}
      />
    </Sheet>
  );
}
