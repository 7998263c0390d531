import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { useOccurrenceTask } from '@/hooks/planner/useOccurrenceTask';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';

import { MoveSheet, RescheduleSheet } from './DueTimeSheets';
import { TaskMenuSheet } from './TaskMenuSheet';
import { IconButton } from '../ui/Button';
import type { MenuItem } from '../ui/MenuSheet';

interface TaskMenuButtonProps {
  occurrence: Occurrence;
  isOutlined?: boolean;
  /** Listed before the task's own actions. */
  leadingItems?: readonly (MenuItem | false)[];
}

/** The "more" button of an occurrence. It reads the task only while one of its sheets is open. */
export function TaskMenuButton({ occurrence, isOutlined, leadingItems = [] }: TaskMenuButtonProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'reschedule' | null>(null);
  const taskResult = useOccurrenceTask(openSheet && occurrence);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        isOutlined={isOutlined}
        label={t('common.moreActionsFor', { name: occurrence.taskContent.title })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <TaskMenuSheet
          occurrence={occurrence}
          taskResult={taskResult}
          leadingItems={leadingItems}
          onMove={() => setOpenSheet('move')}
          onReschedule={() => setOpenSheet('reschedule')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && taskResult.data && (
        <MoveSheet occurrence={occurrence} taskRevision={taskResult.data.revision} onClose={closeSheet} />
      )}
      {openSheet === 'reschedule' && <RescheduleSheet occurrence={occurrence} onClose={closeSheet} />}
    </>
  );
}
