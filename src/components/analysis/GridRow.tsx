import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { GRID_PADDING, type GridLayout, RATE_WIDTH } from './gridLayout';
import { Row } from '../ui/Flex';

interface GridRowProps {
  layout: GridLayout;
  name: ReactNode;
  cells: readonly ReactNode[];
  rate: ReactNode;
}

/** Aligns the header and the player rows of the completion grid. */
export function GridRow({ layout: { isStacked, columnWidth }, name, cells, rate }: GridRowProps) {
  const cellViews = cells.map((cell, index) => (
    <View key={index} style={[styles.cell, { width: columnWidth }]}>
      {cell}
    </View>
  ));
  return (
    <View style={styles.row}>
      <Row gap="none">
        <View style={styles.name}>{name}</View>
        {!isStacked && cellViews}
        <View style={styles.rate}>{rate}</View>
      </Row>
      {isStacked && (
        <Row gap="none" style={styles.stackedCells}>
          {cellViews}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GRID_PADDING },
  name: { flex: 1, paddingRight: SPACING.xs },
  cell: { alignItems: 'center' },
  rate: { minWidth: RATE_WIDTH },
  stackedCells: { paddingBottom: SPACING.sm },
});
