import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { useOwnPosts } from '@/hooks/feed/useOwnPosts';
import { useTranslation } from '@/hooks/useTranslation';
import { type DatedSubject, isSubjectShared } from '@/logic/feed/postSubjects';

import { SharePostSheet, type SharePostSheetProps } from './SharePostSheet';
import { Button, type ButtonProps } from '../ui/Button';

type ShareSubjectButtonProps = DatedSubject &
  Pick<ButtonProps, 'variant' | 'icon' | 'disabled'> &
  Pick<SharePostSheetProps, 'onBeforeShare' | 'onShared'>;

/** Posts a run or a task once; it reads "Shared" while that post exists. */
export function ShareSubjectButton({
  subject,
  reachedAt,
  variant,
  icon,
  disabled,
  ...sheetProps
}: ShareSubjectButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const datedSubject = { subject, reachedAt };
  const { data: ownPosts = [] } = useOwnPosts([datedSubject]);
  const buttonProps = isSubjectShared(datedSubject, ownPosts)
    ? ({ variant: 'secondary', icon: Check, label: t('feed.share.shared'), disabled: true } as const)
    : { variant, icon, label: t('feed.share.action'), disabled };
  return (
    <>
      <Button {...buttonProps} fill onPress={() => setIsOpen(true)} />
      {isOpen && <SharePostSheet {...subject} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
