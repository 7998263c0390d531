import type { ReactNode } from 'react';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';

interface SectionLabelProps {
  title: string;
  color?: ColorName;
  /** Shown at the right: a text button or a short value. */
  accessory?: ReactNode;
}

export function SectionLabel({ title, color = 'accent', accessory }: SectionLabelProps) {
  return (
    <Row justify="space-between">
      <AppText role="heading" aria-level={2} variant="label" color={color}>
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

/** A labelled group; tests and screen readers find it by its title. */
export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }) {
  return (
    <Column role="group" aria-label={labelProps.title} gap="sm">
      <SectionLabel {...labelProps} />
      {children}
    </Column>
  );
}
