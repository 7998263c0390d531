import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { formatInviteCode, type InviteSummary } from '@/logic/teams/invite';
import { COLORS_BY_SCHEME, ColorSchemeContext, SPACING } from '@/theme';

import { BandedCard } from './BandedCard';
import { AppText } from '../ui/AppText';
import { codeStyles } from '../ui/codeStyles';
import { Column } from '../ui/Flex';

const QR_CODE_SIZE = 176;

interface InviteCardProps {
  teamName: string;
  invite: InviteSummary;
  link: string;
  ref: Ref<View>;
}

/** The invite as a picture. It is light in both themes, because scanners expect dark modules on white. */
export function InviteCard({ teamName, invite, link, ref }: InviteCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { text, surface } = COLORS_BY_SCHEME.light;
  return (
    <ColorSchemeContext value="light">
      <View ref={ref} collapsable={false}>
        <BandedCard>
          <Column gap="none" style={styles.textBlock}>
            <AppText variant="title" align="center">
              {teamName}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`teams.invite.scanHint.${invite.role}`)}
            </AppText>
          </Column>
          <View accessible role="img" aria-label={t('teams.invite.qrCode')} style={styles.quietZone}>
            <QRCode value={link} size={QR_CODE_SIZE} color={text} backgroundColor={surface} />
          </View>
          <Column gap="xs" style={styles.textBlock}>
            <AppText selectable variant="figureMedium" style={codeStyles.text}>
              {formatInviteCode(invite.code)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('teams.invite.validUntil', { date: formatter.formatDate(invite.expiresAt, 'dayMonth') })}
            </AppText>
          </Column>
        </BandedCard>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ textBlock: { alignSelf: 'stretch' }, quietZone: { padding: SPACING.sm } });
