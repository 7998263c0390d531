import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '@/components/analysis/PlayerScreen';
import { PERIOD_DAY_COUNTS, PLAYER_PERIOD_DAY_COUNT } from '@/logic/statistics/periods';

export default function PlayerRoute() {
  const { playerId, days } = useLocalSearchParams<{ playerId: string; days?: string }>();
  const dayCount = PERIOD_DAY_COUNTS.find((count) => count === Number(days)) ?? PLAYER_PERIOD_DAY_COUNT;
  return <PlayerScreen key={playerId} playerId={playerId} initialDayCount={dayCount} />;
}
