import type { ReactNode } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

import { Column } from '../ui/Flex';

interface SectionColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** The width of `primary` over that of `secondary`. */
  widthRatio?: number;
}

/** Two stacks of sections: side by side in the wide layout, otherwise one below the other. */
export function SectionColumns({ primary, secondary, widthRatio = 1 }: SectionColumnsProps) {
  const isWide = useIsWideLayout();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && { flexDirection: 'row' }}>
      <Column gap="lg" style={isWide && { flex: widthRatio }}>
        {primary}
      </Column>
      <Column gap="lg" fill={isWide}>
        {secondary}
      </Column>
    </Column>
  );
}
