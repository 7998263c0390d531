import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { summarizeAlerts } from '@/i18n/describeAlert';
import type { Alert } from '@/logic/results/alerts';

import { COLOR_BY_ALERT_TYPE } from './resultColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface AlertSummaryCardProps {
  title: string;
  /** Most urgent first. */
  alerts: readonly Alert[];
  onPress(): void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AlertSummaryCard({ title, alerts, onPress, ...cardProps }: AlertSummaryCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card isPadded={false} {...cardProps}>
      <ListRow
        leading={<IconTile icon={TriangleAlert} color={alerts[0] && COLOR_BY_ALERT_TYPE[alerts[0].type]} />}
        title={title}
        subtitle={
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {summarizeAlerts(alerts, t, formatter)}
          </AppText>
        }
        onPress={onPress}
      />
    </Card>
  );
}
