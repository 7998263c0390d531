import { useRoster } from '../useRoster';
import { useTranslation } from '../useTranslation';

/** The display name of a review's author, or "Coach" if the roster does not list `authorId`. */
export function useReviewerName(authorId: string): string {
  const { t } = useTranslation();
  const membership = useRoster().data?.membershipsByUserId.get(authorId);
  return membership?.displayName ?? t('common.roles.coach');
}
