import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/hooks/useTranslation';
import { SPACING } from '@/theme';

import { useIntervalsTable } from './useIntervalsTable';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { VirtualList } from '../../ui/VirtualList';
import type { TableProps } from '../tableView';

function IntervalsFullScreen({ onClose, ...tableProps }: TableProps & { onClose(): void }) {
  const insets = useSafeAreaInsets();
  const tableWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.sm;
  const table = useIntervalsTable({ ...tableProps, tableWidth }, onClose);
  return (
    <FullScreenModal title={tableProps.summary.occurrence.taskContent.title} onClose={onClose}>
      <View style={styles.header}>{table.header}</View>
      <VirtualList
        data={table.playerIds}
        keyExtractor={(_playerId, index) => String(index)}
        renderItem={({ index }) => <View style={styles.row}>{table.renderRow(index)}</View>}
        ListFooterComponent={<View style={styles.footer}>{table.footer}</View>}
      />
    </FullScreenModal>
  );
}

export function IntervalsFullScreenButton(tableProps: TableProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={Maximize2}
        label={t('results.intervals.fullScreen')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <IntervalsFullScreen {...tableProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  row: { paddingHorizontal: SPACING.sm },
  footer: { padding: SPACING.lg },
});
