import isEqual from 'fast-deep-equal';

import type { EditConflict } from '@/hooks/editor/useTaskEditor';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeTaskVersion, type VersionRow } from '@/i18n/describeTaskVersion';
import type { AssigneeOptions } from '@/logic/editor/assigneeValues';

import { EditScopeNotice } from './EditScopeNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';

function VersionCard({
  title,
  rows,
  otherRows,
}: {
  title: string;
  rows: VersionRow[];
  otherRows: VersionRow[];
}) {
  const otherTextsByLabel = new Map(otherRows.map(({ label, text }) => [label, text]));
  // The first row is the task's title, which is shown even when both versions agree on it.
  const shownRows = rows.filter((row, index) => index === 0 || row.text !== otherTextsByLabel.get(row.label));
  return (
    <Section title={title}>
      <Card>
        {shownRows.map(({ label, text }) => (
          <Column key={label} gap="none">
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText>{text}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

interface ConflictSheetProps extends EditConflict {
  assigneeOptions: AssigneeOptions;
}

/** Shows where the user's edit differs from the version that someone else saved meanwhile. */
export function ConflictSheet({
  ownDefinition,
  savedTarget,
  assigneeOptions,
  mergedDefinition,
  onSave,
  onKeepSaved,
  onClose,
}: ConflictSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const team = { ...assigneeOptions, timeZone: useActiveTeam().timeZone };
  const ownRows = describeTaskVersion(ownDefinition, team, t, formatter);
  const savedRows = savedTarget && describeTaskVersion(savedTarget.savedDefinition, team, t, formatter);
  const canMerge = mergedDefinition !== null;
  return (
    <Sheet
      title={t('editor.conflict.title')}
      onClose={onClose}
      footer={
        <Column fill gap="sm">
          {canMerge && (
            <Button label={t('editor.conflict.keepBoth')} onPress={() => onSave(mergedDefinition)} />
          )}
          <Button
            variant={canMerge ? 'secondary' : 'primary'}
            isCompact={canMerge}
            label={t('editor.conflict.keepOwn')}
            disabled={!savedTarget}
            onPress={() => onSave(ownDefinition)}
          />
          <Button
            variant="secondary"
            isCompact={canMerge}
            label={t('editor.conflict.keepSaved')}
            disabled={!savedTarget}
            onPress={onKeepSaved}
          />
        </Column>
      }
    >
      <AppText color="textSecondary">
        {t(canMerge ? 'editor.conflict.mergeMessage' : 'editor.conflict.message')}
      </AppText>
      {savedRows ? (
        // Focusable, so that keyboard users can scroll the comparison.
        <Column tabIndex={0}>
          {canMerge && (
            <VersionCard
              title={t('editor.conflict.mergedVersion')}
              rows={describeTaskVersion(mergedDefinition, team, t, formatter)}
              otherRows={ownRows.filter((row) => savedRows.some((savedRow) => isEqual(savedRow, row)))}
            />
          )}
          <VersionCard title={t('editor.conflict.savedVersion')} rows={savedRows} otherRows={ownRows} />
          <VersionCard title={t('editor.conflict.ownVersion')} rows={ownRows} otherRows={savedRows} />
          {savedTarget.overriddenDates.length > 0 && <EditScopeNotice editTarget={savedTarget} />}
        </Column>
      ) : (
        <Skeleton cardCount={2} />
      )}
    </Sheet>
  );
}
