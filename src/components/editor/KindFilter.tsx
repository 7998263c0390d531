import { ScrollView, StyleSheet } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import type { TaskKind } from '@/logic/model/taskContent';
import { SPACING } from '@/theme';

import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';

interface KindFilterProps {
  kinds: readonly TaskKind[];
  /** null selects all kinds. */
  value: TaskKind | null;
  onChange(kind: TaskKind | null): void;
}

/** Chips that scroll from edge to edge of a sheet. They wrap on wide screens, where a mouse cannot swipe. */
export function KindFilter({ kinds, value, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const chips = (
    <Row role="radiogroup" aria-label={t('editor.library.kindFilter')} wrap={isWideLayout}>
      {[null, ...kinds].map((kind) => (
        <Chip
          key={kind}
          label={t(kind ? `task.kinds.${kind}` : 'editor.library.allKinds')}
          isSelected={value === kind}
          onPress={() => onChange(kind)}
        />
      ))}
    </Row>
  );
  if (isWideLayout) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
