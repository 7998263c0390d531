import { router } from 'expo-router';
import { useContext, useEffect, useRef, useState } from 'react';

import { AppError } from '@/logic/errors';
import {
  getTargetPath,
  type NotificationTarget,
  parseNotificationTarget,
} from '@/logic/notifications/content';
import { getServices } from '@/services';
import { showError } from '@/store/overlays';

import { ActiveTeamContext, selectTeam, useOwnMemberships } from '../useActiveTeam';
import { useCurrentUser } from '../useCurrentUser';

/** Opens the screen of a tapped notification, after switching to its team. */
export function useNotificationTaps(): void {
  const userId = useCurrentUser().id;
  const activeTeamId = useContext(ActiveTeamContext)?.teamId;
  const { data: memberships, isLive } = useOwnMemberships();
  const [target, setTarget] = useState<NotificationTarget>();
  const handledTargetRef = useRef<NotificationTarget>(undefined);

  useEffect(
    () =>
      getServices().notificationScheduler.observeTaps((data) =>
        setTarget(parseNotificationTarget(data, userId)),
      ),
    [userId],
  );

  useEffect(() => {
    if (!target || target === handledTargetRef.current) return;
    if (target.teamId === activeTeamId) {
      handledTargetRef.current = target;
      router.navigate(getTargetPath(target));
    } else if (memberships?.some(({ teamId }) => teamId === target.teamId)) {
      selectTeam(target.teamId);
    } else if (isLive) {
      handledTargetRef.current = target;
      showError(new AppError('forbidden', `The user is no member of teamId ${target.teamId}`));
    }
  }, [target, activeTeamId, memberships, isLive]);
}
