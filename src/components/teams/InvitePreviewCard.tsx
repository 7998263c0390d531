import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { describeSport } from '@/i18n/describeSport';
import { formatInviteCode, type InvitePreview } from '@/logic/teams/invite';
import { SPACING } from '@/theme';

import { BandedCard } from './BandedCard';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Pill } from '../ui/Pill';

interface InvitePreviewCardProps {
  code: string;
  preview: InvitePreview;
  onJoin(): Promise<void>;
  onDecline(): void;
}

export function InvitePreviewCard({ code, preview, onJoin, onDecline }: InvitePreviewCardProps) {
  const { t } = useTranslation();
  const { teamName, sport, memberCount, role } = preview;
  return (
    <BandedCard>
      <Avatar name={teamName} size={76} />
      <Pill label={t(`teams.join.offer.${role}`)} />
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {teamName}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('teams.summary', { sport: describeSport(sport, t), count: memberCount })}
      </AppText>
      <AppText align="center">{t(`teams.join.explanation.${role}`)}</AppText>
      <Column gap="xs" style={styles.actions}>
        <Button label={t('teams.join.confirm')} onPress={onJoin} />
        <Button variant="subtleText" label={t('teams.join.decline')} onPress={onDecline} />
      </Column>
      <AppText selectable variant="caption" color="textSecondary" align="center">
        {t('teams.codeWithLabel', { code: formatInviteCode(code) })}
      </AppText>
    </BandedCard>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', marginTop: SPACING.xs } });
