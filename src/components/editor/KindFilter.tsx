import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { TaskKind } from '@/logic/model/taskContent';
import { SPACING } from '@/theme';

import { ICON_BY_KIND } from '../task/kindIcons';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';

interface KindFilterProps {
  kinds: readonly TaskKind[];
  /** null selects all kinds. */
  value: TaskKind | null;
  onChange(kind: TaskKind | null): void;
}

/** A row of chips that scrolls from edge to edge of a sheet. */
export function KindFilter({ kinds, value, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={t('editor.library.kindFilter')} style={styles.chips}>
        <Chip
          label={t('editor.library.allKinds')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {kinds.map((kind) => (
          <Chip
            key={kind}
            icon={ICON_BY_KIND[kind]}
            label={t(`task.kinds.${kind}`)}
            isSelected={value === kind}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
});
