import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { useSessionState } from '@/store/session';

import { DisplayNameSheet } from './DisplayNameSheet';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const email = useSessionState((state) => state.authUser?.email);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} size={52} />
        <Column fill gap="none">
          <AppText variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          {email ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {email}
            </AppText>
          ) : null}
        </Column>
        <IconButton
          icon={Pencil}
          color="accent"
          isOutlined
          label={t('settings.profile.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
