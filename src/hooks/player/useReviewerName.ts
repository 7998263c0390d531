import { useTranslation } from 'react-i18next';

import { getFirstName } from '@/logic/text';

import { useRoster } from '../useRoster';

/** The first name of a review's author, or "Coach" if the roster does not list `authorId`. */
export function useReviewerName(authorId: string): string {
  const { t } = useTranslation();
  const membership = useRoster().data?.membershipsByUserId.get(authorId);
  return membership ? getFirstName(membership.displayName) : t('common.roles.coach');
}
