import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Reply from 'lucide-react-native/icons/reply';

import { useOwnMemberships } from '@/hooks/useActiveTeam';
import { updateCurrentUser, useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { isActivePlayer, isStaffRole } from '@/logic/model/team';
import { REMINDER_LEAD_MINUTES } from '@/logic/model/user';
import { showError } from '@/store/overlays';

import { NotificationStatusNotice } from './NotificationStatusNotice';
import { RowIcon } from './RowIcon';
import { ListCard } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { Section } from '../ui/Section';

const TOGGLES = [
  { field: 'notifyTaskChanges', icon: ListChecks, isStaffOnly: false },
  { field: 'notifyReviews', icon: Reply, isStaffOnly: false },
  { field: 'notifyPainAlerts', icon: HeartPulse, isStaffOnly: true },
] as const;

export function NotificationSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: memberships = [] } = useOwnMemberships();
  const isStaff = memberships.some(({ role }) => isStaffRole(role));
  const hintName =
    user.reminderLeadMin === 0 ? 'off' : isStaff && !memberships.some(isActivePlayer) ? 'staff' : 'player';
  return (
    <Section title={t('settings.notifications.section')}>
      <NotificationStatusNotice />
      <ListCard>
        {TOGGLES.filter(({ isStaffOnly }) => isStaff || !isStaffOnly).map(({ field, icon }) => (
          <SwitchRow
            key={field}
            leading={<RowIcon icon={icon} />}
            title={t(`settings.notifications.${field}`)}
            isChecked={user[field]}
            onChange={(isChecked) => updateCurrentUser({ [field]: isChecked })}
          />
        ))}
      </ListCard>
      <PickerField
        label={t('settings.notifications.leadTime')}
        hint={t(`settings.notifications.leadTimeHints.${hintName}`)}
        icon={AlarmClock}
        options={REMINDER_LEAD_MINUTES.map((minuteCount) => ({
          value: minuteCount,
          label:
            minuteCount === 0
              ? t('settings.notifications.leadTimeOff')
              : t('settings.notifications.leadTimeOption', { minuteCount }),
        }))}
        value={user.reminderLeadMin}
        onChange={(reminderLeadMin) => updateCurrentUser({ reminderLeadMin }).catch(showError)}
      />
    </Section>
  );
}
