import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useTaskForm, useTaskFormErrors, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentDate } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useAbsences } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { abbreviateNames, getAssigneeNames } from '@/i18n/describeAssignees';
import { resolveAssignees } from '@/logic/assignees';
import { type AssigneeOptions, buildAssignees } from '@/logic/editor/assigneeValues';
import { ASSIGNEE_TYPES } from '@/logic/editor/formValues';
import type { Assignees } from '@/logic/model/task';

import { PlayerSelector } from './PlayerSelector';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { IconTile } from '../ui/Icon';
import { CheckboxRow, ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface SelectionProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

function GroupSelector({ players, groups, selectedIds, onChange }: AssigneeOptions & SelectionProps) {
  const { t } = useTranslation();
  if (groups.length === 0) return <Notice message={t('editor.assignees.noGroups')} />;
  return (
    <ListCard>
      {groups.map(({ id, name }) => (
        <CheckboxRow
          key={id}
          title={name}
          subtitle={t('common.playerCount', {
            count: resolveAssignees({ type: 'groups', groupIds: [id] }, players, groups).length,
          })}
          isChecked={selectedIds.includes(id)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...selectedIds, id] : selectedIds.filter((groupId) => groupId !== id))
          }
        />
      ))}
    </ListCard>
  );
}

function PlayerSheet({ onClose, ...selectionProps }: SelectionProps & { onClose(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate(useActiveTeam().timeZone);
  const currentAbsences = (useAbsences().data ?? []).filter(
    ({ startDate, endDate }) => startDate <= currentDate && currentDate <= endDate,
  );

  function describeAbsence(playerId: string): string | undefined {
    const absence = currentAbsences.find((candidate) => candidate.playerId === playerId);
    return (
      absence && t('editor.players.awayUntil', { endDate: formatter.formatDate(absence.endDate, 'dayMonth') })
    );
  }

  return (
    <Sheet
      hasOwnScrolling
      title={t('editor.assignees.choosePlayers')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={onClose} />}
    >
      <PlayerSelector {...selectionProps} getSubtitle={describeAbsence} />
    </Sheet>
  );
}

export function AssigneeSection({ assigneeOptions }: { assigneeOptions: AssigneeOptions }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setValue } = useTaskForm();
  const values = useTaskFormValue('assignees');
  const assignees = buildAssignees(values, useTaskFormValue('taskContent.kind'), assigneeOptions);
  const errors = useTaskFormErrors().assignees;
  const [isPlayerSheetOpen, setIsPlayerSheetOpen] = useState(false);

  function selectType(type: Assignees['type']): void {
    setValue('assignees.type', type);
    if (type === 'players' && values.playerIds.length === 0) setIsPlayerSheetOpen(true);
  }

  function selectPlayers(playerIds: string[]): void {
    // Once players are chosen, another kind's default must not widen the task to the whole team.
    setValue('assignees.type', 'players');
    setValue('assignees.playerIds', playerIds);
  }

  return (
    <Section title={t('editor.assignees.title')}>
      <SegmentedControl
        label={t('editor.assignees.type')}
        options={ASSIGNEE_TYPES.map((value) => ({ value, label: t(`editor.assignees.types.${value}`) }))}
        value={assignees.type}
        onChange={selectType}
      />
      {assignees.type === 'groups' && (
        <GroupSelector
          {...assigneeOptions}
          selectedIds={assignees.groupIds}
          onChange={(groupIds) => setValue('assignees.groupIds', groupIds)}
        />
      )}
      {assignees.type === 'players' && (
        <ListCard>
          <ListRow
            title={t('editor.assignees.choosePlayers')}
            subtitle={abbreviateNames(getAssigneeNames(assignees, assigneeOptions, t), t, formatter)}
            leading={<IconTile icon={UserPlus} />}
            onPress={() => setIsPlayerSheetOpen(true)}
          />
        </ListCard>
      )}
      <FieldError message={(errors?.groupIds ?? errors?.playerIds)?.message} />
      {isPlayerSheetOpen && (
        <PlayerSheet
          selectedIds={values.playerIds}
          onChange={selectPlayers}
          onClose={() => setIsPlayerSheetOpen(false)}
        />
      )}
    </Section>
  );
}
