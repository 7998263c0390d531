import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { BEST_DISTANCES_M, type PersonalBest } from '@/logic/statistics/personalBests';
import { SPACING } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

function PersonalBestCard({ distanceM, best }: { distanceM: number; best: PersonalBest | undefined }) {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatDuration } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const distance = formatDistance(distanceM);
  const time = formatDuration(best?.durationSec);
  const caption = best ? formatDay(best.run.startedAt, currentTimeMs) : t('progress.bests.none');
  const content = (
    <>
      <AppText variant="captionBold" color="textSecondary">
        {distance}
      </AppText>
      <Row gap="none">
        <AppText variant="figureMedium" fill>
          {time}
        </AppText>
        {best && <Icon icon={ChevronRight} size={18} />}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </>
  );
  return (
    <Card isPadded={false} style={styles.card}>
      {best ? (
        <Touchable
          aria-label={t('progress.bests.name', { distance, time, date: caption })}
          onPress={() => router.push(`/runs/${best.run.id}`)}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Card>
  );
}

export function PersonalBestsSection({ bests }: { bests: readonly PersonalBest[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('progress.bests.title')}>
      <Row align="stretch">
        {BEST_DISTANCES_M.map((distanceM) => (
          <PersonalBestCard
            key={distanceM}
            distanceM={distanceM}
            best={bests.find((best) => best.distanceM === distanceM)}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
