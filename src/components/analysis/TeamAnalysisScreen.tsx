import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { usePeriod } from '@/hooks/analysis/usePeriod';
import { useTeamAnalysis } from '@/hooks/analysis/useTeamAnalysis';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import type { QueryResult } from '@/hooks/useLiveQuery';
import { useGroups } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { buildPlayerTable, buildWeekTable } from '@/i18n/analysisTables';
import type { TaskKind } from '@/logic/model/taskContent';
import type { PeriodDayCount } from '@/logic/statistics/periods';
import { includesFreeRuns, type TeamAnalysis } from '@/logic/statistics/teamAnalysis';
import { LAYOUT } from '@/theme';

import { AnalysisFilterFields } from './AnalysisFilterFields';
import { CompletionGrid } from './CompletionGrid';
import { FreeRunsSection } from './FreeRunsSection';
import { LoadSpikeList } from './LoadSpikeList';
import { PeriodControl } from './PeriodControl';
import { RateTrendSection } from './RateTrendSection';
import { TeamSummary } from './TeamSummary';
import { WeeklyVolumeSection } from '../charts/WeeklyVolumeSection';
import { ExportButton } from '../export/ExportButton';
import { SectionColumns } from '../progress/SectionColumns';
import { Screen } from '../shell/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Flex';
import { QueryBoundary } from '../ui/QueryBoundary';

const COLUMN_WIDTH_RATIO = 1.5;

function AnalysisExportButton({ analysis }: { analysis: TeamAnalysis }) {
  const { t } = useTranslation();
  const context = { analysis, t, teamName: useActiveTeam().team.name, formatter: useFormatter() };
  return (
    <ExportButton
      scopes={[
        { label: t('analysis.export.byPlayer'), buildTable: () => buildPlayerTable(context) },
        { label: t('analysis.export.byWeek'), buildTable: () => buildWeekTable(context) },
      ]}
    />
  );
}

interface AnalysisSectionsProps {
  analysis: TeamAnalysis;
  freeRunsResult: QueryResult<unknown>;
}

function AnalysisSections({ analysis, freeRunsResult }: AnalysisSectionsProps) {
  const { t } = useTranslation();
  const { players, filter, weeklyVolumes, weeklyRates } = analysis;
  if (players.length === 0) {
    const textKey = filter.group ? 'analysis.emptyGroup' : 'analysis.emptyTeam';
    return (
      <EmptyState icon={Users} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
        <Button
          label={t(`${textKey}.action`)}
          onPress={() => router.navigate(filter.group ? '/team' : '/roster/invite')}
        />
      </EmptyState>
    );
  }
  return (
    <SectionColumns
      widthRatio={COLUMN_WIDTH_RATIO}
      primary={
        <>
          <TeamSummary analysis={analysis} hasVolume={freeRunsResult.data !== undefined} />
          <CompletionGrid analysis={analysis} />
        </>
      }
      secondary={
        <>
          <QueryBoundary result={freeRunsResult}>
            {() => (
              <WeeklyVolumeSection volumes={weeklyVolumes}>
                <LoadSpikeList players={players} />
              </WeeklyVolumeSection>
            )}
          </QueryBoundary>
          <RateTrendSection weeklyRates={weeklyRates} />
          {freeRunsResult.data && includesFreeRuns(filter.kind) && <FreeRunsSection analysis={analysis} />}
        </>
      }
    />
  );
}

export function TeamAnalysisScreen() {
  const { t } = useTranslation();
  const { data: groups = [] } = useGroups();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(7);
  const [groupId, setGroupId] = useState<string | null>(null);
  const [kind, setKind] = useState<TaskKind | null>(null);
  const filter = { group: groups.find(({ id }) => id === groupId) ?? null, kind };
  const { result, freeRunsResult } = useTeamAnalysis(usePeriod(dayCount), filter);
  return (
    <Screen isTab isFullWidth>
      <Row style={{ minHeight: LAYOUT.touchTarget }}>
        <AppText role="heading" variant="title" fill>
          {t('analysis.title')}
        </AppText>
        {result.data && freeRunsResult.data && result.data.players.length > 0 && (
          <AnalysisExportButton analysis={result.data} />
        )}
      </Row>
      <SectionColumns
        widthRatio={COLUMN_WIDTH_RATIO}
        primary={<PeriodControl value={dayCount} onChange={setDayCount} />}
        secondary={
          <AnalysisFilterFields
            groups={groups}
            filter={filter}
            onGroupChange={setGroupId}
            onKindChange={setKind}
          />
        }
      />
      <QueryBoundary result={result}>
        {(analysis) => <AnalysisSections analysis={analysis} freeRunsResult={freeRunsResult} />}
      </QueryBoundary>
    </Screen>
  );
}
