import { useState } from 'react';
import { View } from 'react-native';

import { useShareOffer } from '@/hooks/progress/useShareOffer';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAchievement } from '@/i18n/describeAchievement';
import { joinParts } from '@/i18n/describeTask';
import type { ShareOffer } from '@/logic/feed/shareOffers';
import type { Achievement } from '@/logic/model/post';

import { getAchievementAppearance } from '../feed/achievementAppearance';
import { SharePostSheet } from '../feed/SharePostSheet';
import { PromptCard } from '../ui/PromptCard';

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
    <View role="group" aria-label={t('progress.offer.name')}>
      <PromptCard
        {...getAchievementAppearance(achievement)}
        title={title}
        message={joinParts([
          achievement.type === 'personalBest' && formatter.formatDuration(achievement.durationSec),
          t('progress.offer.question'),
        ])}
        action={{
          label: t('common.share'),
          accessibleName: t('progress.shareItem', { title }),
          onPress: onShare,
        }}
        dismissLabel={t('common.dismiss')}
        onDismiss={onDismiss}
      />
    </View>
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
