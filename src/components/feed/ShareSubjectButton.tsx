import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOwnPosts } from '@/hooks/feed/useOwnPosts';
import { useTranslation } from '@/hooks/useTranslation';
import { type DatedSubject, isSubjectShared } from '@/logic/feed/postSubjects';
import { LAYOUT } from '@/theme';

import { SharePostSheet, type SharePostSheetProps } from './SharePostSheet';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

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
  return (
    <>
      {isSubjectShared(datedSubject, ownPosts) ? (
        <Row fill role="status" justify="center" style={styles.status}>
          <Icon icon={Check} color="done" size={18} />
          <AppText variant="button" color="done">
            {t('feed.share.shared')}
          </AppText>
        </Row>
      ) : (
        <Button
          fill
          variant={variant}
          icon={icon}
          label={t('feed.share.action')}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <SharePostSheet {...subject} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: LAYOUT.buttonHeight } });
