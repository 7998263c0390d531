import { useTranslation } from '@/hooks/useTranslation';
import { isStaffRole, type Membership } from '@/logic/model/team';

import { SearchSheet } from './SearchSheet';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface MemberPickerSheetProps {
  title: string;
  members: readonly Membership[];
  /** Runs as the sheet closes. */
  onSelect(member: Membership): void;
  onClose(): void;
}

export function MemberPickerSheet({ title, members, onSelect, onClose }: MemberPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <SearchSheet
      title={title}
      searchLabel={t('teams.searchMembers')}
      items={members}
      getItemKey={({ userId }) => userId}
      getSearchableText={({ displayName }) => displayName}
      onClose={onClose}
      renderItem={(member) => (
        <ListRow
          title={member.displayName}
          subtitle={isStaffRole(member.role) && t(`common.roles.${member.role}`)}
          leading={<Avatar name={member.displayName} />}
          onPress={() => {
            onClose();
            onSelect(member);
          }}
        />
      )}
    />
  );
}
