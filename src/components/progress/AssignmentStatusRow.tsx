import { type Href, router } from 'expo-router';

import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { getDisplayStatus } from '@/logic/status';

import { KindTile } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface AssignmentStatusRowProps {
  assignment: Assignment;
  /** Follows the status. */
  caption: string;
  href: Href;
}

export function AssignmentStatusRow({ assignment, caption, href }: AssignmentStatusRowProps) {
  const { t } = useTranslation();
  const { title, kind } = assignment.taskContent;
  const status = getDisplayStatus(assignment);
  return (
    <ListRow
      title={title}
      leading={<KindTile kind={kind} />}
      subtitle={
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionBold" color={status}>
            {t(`common.statuses.${status}`)}
          </AppText>
          {` · ${caption}`}
        </AppText>
      }
      onPress={() => router.push(href)}
    />
  );
}
