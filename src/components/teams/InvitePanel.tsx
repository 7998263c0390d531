import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { getInviteLink, type InviteSummary } from '@/logic/teams/invite';
import { getServices } from '@/services';
import { requestConfirmation, showToast } from '@/store/overlays';

import { InviteCard } from './InviteCard';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { useFieldStyles } from '../ui/Field';

interface InvitePanelProps {
  invite: InviteSummary;
  cardRef: Ref<View>;
  onRegenerate(): Promise<void>;
}

/** An invite with its copy and regenerate actions. */
export function InvitePanel({ invite, cardRef, onRegenerate }: InvitePanelProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const teamName = useActiveTeam().team.name;
  const link = getInviteLink(getServices().config.linkOrigin, invite.code);

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(link);
    showToast({ message: t(isCopied ? 'teams.invite.linkCopied' : 'errors.unknown'), isError: !isCopied });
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
