import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareOffer } from '@/hooks/progress/useShareOffer';
import { useFormatter } from '@/hooks/useFormatter';
import { describeAchievement } from '@/i18n/describeAchievement';
import { joinParts } from '@/i18n/describeTask';
import type { ShareOffer } from '@/logic/feed/shareOffers';
import type { Achievement } from '@/logic/model/post';
import { SPACING } from '@/theme';

import { getAchievementAppearance } from '../feed/achievementAppearance';
import { SharePostSheet } from '../feed/SharePostSheet';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/Icon';

interface OfferCardProps {
  achievement: Achievement;
  onShare(): void;
  onDismiss(): void;
}

function OfferCard({ achievement, onShare, onDismiss }: OfferCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title } = describeAchievement(achievement, t, formatter);
  return (
    <Card isPadded={false}>
      <Row role="group" aria-label={t('progress.offer.name')} gap="none" style={styles.content}>
        <IconTile {...getAchievementAppearance(achievement)} />
        <Column fill gap="none" style={styles.text}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts([
              achievement.type === 'personalBest' && formatter.formatDuration(achievement.durationSec),
              t('progress.offer.question'),
            ])}
          </AppText>
        </Column>
        <Button
          variant="text"
          label={t('common.share')}
          accessibleName={t('progress.shareItem', { title })}
          onPress={onShare}
        />
        <IconButton icon={X} label={t('common.dismiss')} onPress={onDismiss} />
      </Row>
    </Card>
  );
}

/** Offers to post a recent personal best or streak milestone. It renders nothing when there is none. */
export function AchievementOffer() {
  const { offer, dismissOffer } = useShareOffer();
  const [acceptedOffer, setAcceptedOffer] = useState<ShareOffer | null>(null);
  return (
    <>
      {offer && (
        <OfferCard
          achievement={offer.subject.achievement}
          onShare={() => setAcceptedOffer(offer)}
          onDismiss={() => dismissOffer(offer)}
        />
      )}
      {acceptedOffer && (
        <SharePostSheet
          {...acceptedOffer.subject}
          onClose={() => setAcceptedOffer(null)}
          onShared={() => dismissOffer(acceptedOffer)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingRight: SPACING.xs },
  text: { marginLeft: SPACING.md },
});
