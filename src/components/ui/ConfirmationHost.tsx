import { useTranslation } from '@/hooks/useTranslation';
import { useOverlayState } from '@/store/overlays';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Flex';
import { Sheet } from './Sheet';

/** Shows what `requestConfirmation` asks. Close any open sheet first: iOS shows no two sibling modals. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useOverlayState((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  return (
    <Sheet
      title={title}
      onClose={() => resolve(false)}
      footer={
        <Column fill gap="xs">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolve(true)}
          />
          <Button
            variant="subtleText"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => resolve(false)}
          />
        </Column>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
