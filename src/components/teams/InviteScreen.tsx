import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useInvite } from '@/hooks/teams/useInvites';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { type GrantableRole, grantableRoleSchema } from '@/logic/teams/invite';

import { BANDED_CARD_WIDTH } from './BandedCard';
import { InvitePanel } from './InvitePanel';
import { InviteShareButtons } from './InviteShareButtons';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/Chip';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';

export function InviteScreen({ isNewTeam }: { isNewTeam: boolean }) {
  const { t } = useTranslation();
  const { isOwner } = useActiveTeam();
  const [selectedRole, setSelectedRole] = useState<GrantableRole>('player');
  const role = isOwner ? selectedRole : 'player';
  const { result, regenerateInvite } = useInvite(role);
  const cardRef = useRef<View>(null);

  return (
    <Screen
      title={t('teams.invite.title')}
      onBack={isNewTeam ? null : () => navigateBack('/team')}
      footer={result.data && <InviteShareButtons invite={result.data} cardRef={cardRef} />}
      headerActions={
        isNewTeam && (
          <Button
            variant="secondary"
            isCompact
            label={t('common.done')}
            onPress={() => router.dismissTo('/')}
          />
        )
      }
    >
      <Column style={styles.column}>
        {isOwner && (
          <SegmentedControl
            label={t('teams.invite.role')}
            options={grantableRoleSchema.options.map((value) => ({
              value,
              label: t(`common.roles.${value}`),
            }))}
            value={role}
            onChange={setSelectedRole}
          />
        )}
        {role === 'assistant' && <Notice severity="warning" message={t('teams.invite.assistantWarning')} />}
        {role === 'player' && isNewTeam && (
          <Notice severity="success" message={t('teams.invite.teamCreated')} />
        )}
        {result.data?.isCached && <Notice icon={CloudOff} message={t('teams.invite.cached')} />}
        <QueryBoundary result={result}>
          {(invite) => <InvitePanel invite={invite} cardRef={cardRef} onRegenerate={regenerateInvite} />}
        </QueryBoundary>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: BANDED_CARD_WIDTH, alignSelf: 'center' },
});
