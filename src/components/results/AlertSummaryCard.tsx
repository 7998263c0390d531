import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AlertType } from '@/logic/results/alerts';

import { COLOR_BY_ALERT_TYPE } from './resultColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const REASON_LINE_COUNT = 2;

interface AlertSummaryCardProps {
  title: string;
  /** They share `REASON_LINE_COUNT` lines. */
  reasons: readonly string[];
  mostUrgentType: AlertType;
  onPress(): void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AlertSummaryCard({
  title,
  reasons,
  mostUrgentType,
  onPress,
  ...cardProps
}: AlertSummaryCardProps) {
  return (
    <Card isPadded={false} {...cardProps}>
      <ListRow
        leading={<IconTile icon={TriangleAlert} color={COLOR_BY_ALERT_TYPE[mostUrgentType]} />}
        title={title}
        subtitle={reasons.map((reason, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            numberOfLines={REASON_LINE_COUNT / reasons.length}
          >
            {reason}
          </AppText>
        ))}
        onPress={onPress}
      />
    </Card>
  );
}
