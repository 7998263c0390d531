import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeLoadSpike } from '@/i18n/describeLoadSpike';
import { sortByValue } from '@/logic/sorting';
import type { PlayerAnalysis } from '@/logic/statistics/teamAnalysis';

import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';

/** The players whose weekly load is far above their recent weeks, highest ratio first. */
export function LoadSpikeList({ players }: { players: readonly PlayerAnalysis[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const spikes = players.flatMap(({ playerId, displayName, loadSpike }) =>
    loadSpike && displayName ? { playerId, displayName, ...loadSpike } : [],
  );
  if (spikes.length === 0) return null;
  return (
    <PagedList
      items={sortByValue(spikes, ({ load, baselineLoad }) => load / baselineLoad, 'descending')}
      initialCount={3}
      renderItem={(spike) => (
        <ListRow
          key={spike.playerId}
          title={spike.displayName}
          subtitle={describeLoadSpike(spike, t, formatter)}
          leading={<IconTile icon={TrendingUp} color="late" />}
          onPress={() => router.push(`/players/${spike.playerId}`)}
        />
      )}
    />
  );
}
