import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { FeedEntry } from '@/logic/feed/feedEntries';
import { getLocalDate } from '@/logic/time';
import { getServices } from '@/services';
import { createStyles, SPACING } from '@/theme';

import { AchievementCard } from './AchievementCard';
import { PostAuthor } from './PostAuthor';
import { LogoMark } from '../shell/LogoMark';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';

interface SharePictureSheetProps {
  entry: FeedEntry;
  authorName: string;
  onClose(): void;
}

/** Previews a post as a picture and hands it to other apps. */
export function SharePictureSheet({
  entry: { post, postedAt },
  authorName,
  onClose,
}: SharePictureSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { team } = useActiveTeam();
  const pictureRef = useRef<View>(null);

  async function sharePicture(): Promise<void> {
    const fileName = `homestretch-${getLocalDate(postedAt, team.timeZone)}.png`;
    await getServices().contentSharer.shareViewImage(pictureRef, fileName);
    onClose();
  }

  return (
    <Sheet
      title={t('feed.picture.title')}
      onClose={onClose}
      footer={<Button fill icon={Share} label={t('feed.picture.submit')} onPress={sharePicture} />}
    >
      <Card isPadded={false}>
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <AchievementCard
            achievement={post.achievement}
            text={post.text}
            header={<PostAuthor name={authorName} caption={team.name} />}
          />
          <Row wrap justify="space-between">
            <Row>
              <LogoMark size={28} />
              <AppText variant="titleSmall">{t('common.appName')}</AppText>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {formatter.formatDate(postedAt, 'withYear')}
            </AppText>
          </Row>
        </View>
      </Card>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  picture: { padding: SPACING.lg, gap: SPACING.lg, backgroundColor: colors.surfaceRaised },
}));
