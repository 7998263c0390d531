import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

export function RestoredDraftNote({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText color="textSecondary" fill>
        {t('teams.draftRestored')}
      </AppText>
      <Button variant="text" label={t('teams.discardDraft')} onPress={onDiscard} />
    </Row>
  );
}
