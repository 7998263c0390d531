import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { sortByValue } from '@/logic/sorting';
import { computeRunTotals } from '@/logic/statistics/runTotals';
import type { PlayerAnalysis, TeamAnalysis } from '@/logic/statistics/teamAnalysis';
import { createStyles } from '@/theme';

import { RunRow } from '../progress/RunRow';
import { ICON_BY_KIND } from '../task/kindIcons';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { EmptyCard } from '../ui/EmptyCard';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

/** A player's only run, or the totals of several in a row that expands to them. */
function PlayerFreeRuns({
  player: { displayName, freeRuns },
  currentTimeMs,
}: {
  player: PlayerAnalysis;
  currentTimeMs: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatDuration } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleExpanded = () => setIsExpanded(!isExpanded);
  const name = displayName ?? t('common.formerPlayer');
  const { distanceM, paceSecPerKm } = computeRunTotals(freeRuns);
  if (freeRuns.length === 1)
    return <RunRow run={freeRuns[0]!} runnerName={name} currentTimeMs={currentTimeMs} />;
  return (
    <View role="group" aria-label={name}>
      <ListRow
        title={name}
        subtitle={joinParts([
          t('analysis.freeRuns.runCount', { count: freeRuns.length }),
          formatDistance(distanceM),
          paceSecPerKm && t('units.pace', { value: formatDuration(paceSecPerKm) }),
        ])}
        leading={<Avatar name={name} size={42} />}
        action={
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={t(isExpanded ? 'analysis.freeRuns.collapse' : 'analysis.freeRuns.expand', { name })}
            onPress={toggleExpanded}
          />
        }
        onPress={toggleExpanded}
      />
      {isExpanded && (
        <View style={styles.runs}>
          {freeRuns.map((run) => (
            <RunRow key={run.id} run={run} currentTimeMs={currentTimeMs} />
          ))}
        </View>
      )}
    </View>
  );
}

/** Free runs by player, starting with the player who ran last. */
export function FreeRunsSection({ analysis: { players, currentTimeMs } }: { analysis: TeamAnalysis }) {
  const { t } = useTranslation();
  const runners = players.filter(({ freeRuns }) => freeRuns.length > 0);
  return (
    <Section title={t('analysis.freeRuns.title')}>
      {runners.length === 0 ? (
        <EmptyCard icon={ICON_BY_KIND.run} message={t('analysis.freeRuns.empty')} />
      ) : (
        <PagedList
          items={sortByValue(runners, ({ freeRuns }) => freeRuns[0]?.endedAt, 'descending')}
          initialCount={4}
          renderItem={(player) => (
            <PlayerFreeRuns key={player.playerId} player={player} currentTimeMs={currentTimeMs} />
          )}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({ runs: { backgroundColor: colors.surfaceRaised } }));
