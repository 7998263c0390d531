import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { useTranslation } from '@/hooks/useTranslation';
import { LAYOUT } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label}>
      <AppText fill>{label}</AppText>
      <IconButton
        isOutlined
        icon={Minus}
        color="accent"
        label={t('common.decrease', { label })}
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <AppText aria-live="polite" variant="figure" align="center" style={{ minWidth: LAYOUT.touchTarget }}>
        {formatValue(value)}
      </AppText>
      <IconButton
        isOutlined
        icon={Plus}
        color="accent"
        label={t('common.increase', { label })}
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </Row>
  );
}
