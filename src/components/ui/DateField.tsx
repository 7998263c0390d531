import CalendarIcon from 'lucide-react-native/icons/calendar';
import { lazy, Suspense, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { ButtonField, type FieldProps } from './Field';
import type { MonthCalendarProps } from './MonthCalendar';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

// react-native-calendars is large, so browsers load it when a calendar first opens.
const MonthCalendar = lazy(() => import('./MonthCalendar'));

/** A date that opens a month calendar. */
export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: FieldProps & MonthCalendarProps) {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonField
        {...fieldProps}
        icon={CalendarIcon}
        value={formatter.formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Suspense fallback={<Skeleton />}>
            <MonthCalendar
              {...{ value, minimumDate, maximumDate }}
              onChange={(localDate) => {
                setIsOpen(false);
                onChange(localDate);
              }}
            />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}
