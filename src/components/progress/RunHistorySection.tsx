import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { PagedResult } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';
import { useIsOffline } from '@/store/syncState';

import { RunRow } from './RunRow';
import { ICON_BY_KIND } from '../task/kindIcons';
import { EmptyCard } from '../ui/EmptyCard';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

export function RunHistorySection({ history, title }: { history: PagedResult<Run>; title?: string }) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const isOffline = useIsOffline();
  const runs = history.result.data ?? [];
  return (
    <Section title={title ?? t('progress.runs.title')}>
      {runs.length === 0 ? (
        <EmptyCard
          icon={ICON_BY_KIND.run}
          message={t(isOffline ? 'progress.runs.emptyOffline' : 'progress.runs.empty')}
        />
      ) : (
        <PagedList
          items={runs}
          source={history}
          initialCount={4}
          renderItem={(run) => <RunRow key={run.id} run={run} currentTimeMs={currentTimeMs} />}
        />
      )}
    </Section>
  );
}
