import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTranslation } from '@/hooks/useTranslation';
import { KEYWORDS_BY_TIME_ZONE } from '@/i18n/timeZoneKeywords';
import { describeTimeZone, listTimeZones } from '@/logic/teams/timeZones';
import { HOUR_MS } from '@/logic/time';

import { SearchSheet } from './SearchSheet';
import { ButtonField } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface TimeZoneFieldProps {
  value: string;
  hint: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ value, hint, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime(HOUR_MS);
  const [isOpen, setIsOpen] = useState(false);
  const zones = useMemo(() => (isOpen ? listTimeZones(currentTimeMs) : []), [isOpen, currentTimeMs]);
  const selectedZone = describeTimeZone(value, currentTimeMs);

  return (
    <>
      <ButtonField
        label={t('teams.form.timeZone')}
        hint={hint}
        value={`${selectedZone.city} (${selectedZone.offsetText})`}
        icon={Globe}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={t('teams.form.timeZone')}
          searchLabel={t('teams.form.searchTimeZones')}
          items={[selectedZone, ...zones.filter(({ timeZone }) => timeZone !== value)]}
          getItemKey={({ timeZone }) => timeZone}
          getSearchableText={({ timeZone, city, region, offsetText }) =>
            [city, region, offsetText, KEYWORDS_BY_TIME_ZONE[timeZone]].join()
          }
          emptyText={t('teams.form.noTimeZones')}
          onClose={() => setIsOpen(false)}
          renderItem={({ timeZone, city, region, offsetText }) => (
            <ListRow
              title={city}
              subtitle={[region, offsetText].filter(Boolean).join(' · ')}
              trailing={timeZone === value && <Icon icon={Check} color="accent" />}
              onPress={() => {
                setIsOpen(false);
                onChange(timeZone);
              }}
            />
          )}
        />
      )}
    </>
  );
}
