import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Layers from 'lucide-react-native/icons/layers';

import { useTranslation } from '@/hooks/useTranslation';

import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The staff's links to the Groups and Absences screens. */
export function RosterLinks({ groupCount, absentCount }: { groupCount: number; absentCount: number }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        title={t('teams.groups.title')}
        subtitle={
          groupCount > 0 ? t('teams.roster.groupCount', { count: groupCount }) : t('teams.roster.groupsHint')
        }
        leading={<IconTile icon={Layers} size={36} />}
        onPress={() => router.navigate('/roster/groups')}
      />
      <ListRow
        title={t('teams.absences.title')}
        subtitle={
          absentCount > 0
            ? t('teams.roster.absentCount', { count: absentCount })
            : t('teams.roster.absencesHint')
        }
        leading={<IconTile icon={CalendarOff} color="excused" size={36} />}
        onPress={() => router.navigate('/roster/absences')}
      />
    </ListCard>
  );
}
