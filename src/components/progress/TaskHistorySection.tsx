import { type Href, router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { PagedResult } from '@/hooks/usePagedQuery';
import { joinParts } from '@/i18n/describeTask';
import type { Assignment } from '@/logic/model/assignment';
import { getDisplayStatus, isCompletedStatus } from '@/logic/status';

import { KindTile } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { EmptyCard } from '../ui/EmptyCard';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

interface TaskHistorySectionProps {
  history: PagedResult<Assignment>;
  getHref(assignment: Assignment): Href;
}

/** The assignments that are past due or completed. */
export function TaskHistorySection({ history, getHref }: TaskHistorySectionProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const assignments = (history.result.data ?? []).filter(
    ({ status, dueAt }) => dueAt <= currentTimeMs || isCompletedStatus(status),
  );

  function renderAssignment(assignment: Assignment) {
    const { id, taskContent, dueAt, effort } = assignment;
    const status = getDisplayStatus(assignment);
    return (
      <ListRow
        key={id}
        title={taskContent.title}
        leading={<KindTile kind={taskContent.kind} />}
        subtitle={
          <AppText variant="caption" color="textSecondary">
            <AppText variant="captionBold" color={status}>
              {t(`common.statuses.${status}`)}
            </AppText>
            {` · ${joinParts([formatDay(dueAt, currentTimeMs), effort && t('progress.tasks.effort', { effort })])}`}
          </AppText>
        }
        onPress={() => router.push(getHref(assignment))}
      />
    );
  }

  return (
    <Section title={t('progress.tasks.title')}>
      {assignments.length === 0 ? (
        <EmptyCard icon={ListChecks} message={t('progress.tasks.empty')} />
      ) : (
        <PagedList items={assignments} source={history} renderItem={renderAssignment} />
      )}
    </Section>
  );
}
