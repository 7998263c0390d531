import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { formatInviteCode, getInviteLink, type InviteSummary } from '@/logic/teams/invite';
import { getServices } from '@/services';
import { requestConfirmation, showToast } from '@/store/overlays';

import { InviteCard } from './InviteCard';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { useFieldStyles } from '../ui/Field';
import { Row } from '../ui/Flex';

interface InvitePanelProps {
  invite: InviteSummary;
  onRegenerate(): Promise<void>;
}

/** An invite with its copy, share and regenerate actions. */
export function InvitePanel({ invite, onRegenerate }: InvitePanelProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const teamName = useActiveTeam().team.name;
  const cardRef = useRef<View>(null);
  const { config, contentSharer } = getServices();
  const link = getInviteLink(config.linkOrigin, invite.code);

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(link);
    showToast({ message: t(isCopied ? 'teams.invite.linkCopied' : 'errors.unknown'), isError: !isCopied });
  }

  async function shareLink(): Promise<void> {
    const text = t(`teams.invite.message.${invite.role}`, {
      teamName,
      link,
      code: formatInviteCode(invite.code),
    });
    if ((await contentSharer.shareText(text)) === 'copied')
      showToast({ message: t('teams.invite.messageCopied') });
  }

  async function regenerateLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('teams.invite.regenerateTitle'),
      message: t('teams.invite.regenerateMessage'),
      confirmLabel: t('teams.invite.regenerate'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onRegenerate();
    showToast({ message: t('teams.invite.regenerated') });
  }

  return (
    <>
      <InviteCard ref={cardRef} teamName={teamName} invite={invite} link={link} />
      <View style={[fieldStyles.box, styles.linkBox]}>
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle" fill>
          {link}
        </AppText>
        <IconButton icon={Copy} color="accent" label={t('teams.invite.copyLink')} onPress={copyLink} />
      </View>
      <Row wrap>
        <Button fill icon={Share2} label={t('teams.invite.shareLink')} onPress={shareLink} />
        <Button
          fill
          variant="secondary"
          icon={QrCode}
          label={t('teams.invite.shareCard')}
          onPress={() => contentSharer.shareViewImage(cardRef, `homestretch-${invite.code}.png`)}
        />
      </Row>
      <Button
        variant="subtleText"
        icon={RefreshCw}
        label={t('teams.invite.regenerate')}
        onPress={regenerateLink}
      />
    </>
  );
}

const styles = StyleSheet.create({ linkBox: { paddingRight: 0 } });
