import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { formatInviteCode, getInviteLink, type InviteSummary } from '@/logic/teams/invite';
import { getServices } from '@/services';
import { showToast } from '@/store/overlays';

import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

interface InviteShareButtonsProps {
  invite: InviteSummary;
  /** The card that is shared as a picture. */
  cardRef: RefObject<View | null>;
}

export function InviteShareButtons({ invite, cardRef }: InviteShareButtonsProps) {
  const { t } = useTranslation();
  const teamName = useActiveTeam().team.name;
  const { config, contentSharer } = getServices();

  async function shareLink(): Promise<void> {
    const text = t(`teams.invite.message.${invite.role}`, {
      teamName,
      link: getInviteLink(config.linkOrigin, invite.code),
      code: formatInviteCode(invite.code),
    });
    if ((await contentSharer.shareText(text)) === 'copied')
      showToast({ message: t('teams.invite.messageCopied') });
  }

  return (
    <Row fill wrap>
      <Button fill icon={Share2} label={t('teams.invite.shareLink')} onPress={shareLink} />
      <Button
        fill
        variant="secondary"
        icon={QrCode}
        label={t('teams.invite.shareCard')}
        onPress={() => contentSharer.shareViewImage(cardRef, `homestretch-${invite.code}.png`)}
      />
    </Row>
  );
}
