import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAchievement } from '@/i18n/describeAchievement';
import type { Achievement } from '@/logic/model/post';
import { applyOpacity, getTint, SPACING, useColors } from '@/theme';

import { getAchievementAppearance } from './achievementAppearance';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

interface AchievementCardProps {
  achievement: Achievement;
  text?: string;
  header?: ReactNode;
  /** Shown beside the figures. */
  action?: ReactNode;
}

export function AchievementCard({ achievement, text, header, action }: AchievementCardProps) {
  const { t } = useTranslation();
  const { title, figures } = describeAchievement(achievement, t, useFormatter());
  const { icon, color } = getAchievementAppearance(achievement);
  const hexColor = useColors()[color];
  return (
    <Card isPadded={false}>
      <LinearGradient
        colors={[getTint(hexColor), applyOpacity(hexColor, 0)]}
        start={[0, 0]}
        end={[0.8, 1]}
        style={styles.content}
      >
        {header}
        <Row>
          <Icon icon={icon} color={color} />
          <AppText variant="heading" color={color} fill>
            {title}
          </AppText>
        </Row>
        {text ? <AppText>{text}</AppText> : null}
        <Row align="flex-end">
          <View style={styles.figures}>
            {figures.map((figure) => (
              <View key={figure.label} style={styles.figure}>
                <Figure {...figure} />
              </View>
            ))}
          </View>
          {action}
        </Row>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.sm },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
  figure: { flexGrow: 1 },
});
