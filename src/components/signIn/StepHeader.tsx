import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { LogoMark } from '../shell/LogoMark';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';

interface StepHeaderProps {
  title: string;
  message: string;
  isLarge?: boolean;
}

export function StepHeader({ title, message, isLarge }: StepHeaderProps) {
  return (
    <Column align="center" gap="lg" style={styles.header}>
      <LogoMark size={isLarge ? 104 : 64} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant={isLarge ? 'display' : 'title'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.lg }, text: { alignSelf: 'stretch' } });
