import { useTranslation } from '@/hooks/useTranslation';
import type { TaskKind } from '@/logic/model/taskContent';

import { ICON_BY_KIND } from './kindIcons';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon, IconTile } from '../ui/Icon';

export function KindLabel({ kind }: { kind: TaskKind }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon icon={ICON_BY_KIND[kind]} color={kind} size={15} />
      <AppText variant="label" color={kind} numberOfLines={1}>
        {t(`task.kinds.${kind}`)}
      </AppText>
    </Row>
  );
}

export function KindTile({ kind, size }: { kind: TaskKind; size?: number }) {
  return <IconTile icon={ICON_BY_KIND[kind]} color={kind} size={size} />;
}
