import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { showError } from '@/store/overlays';

import { IconButton } from './Button';
import { ListCard } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  /** Runs as the menu closes. A rejection is shown as a toast. */
  onPress: () => unknown;
}

interface MenuProps {
  title: string;
  /** False entries are skipped, so `condition && item` works. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({
  title,
  items,
  isLoading,
  onClose,
}: MenuProps & { isLoading?: boolean; onClose(): void }) {
  function selectItem(item: MenuItem): void {
    onClose();
    Promise.resolve(item.onPress()).catch(showError);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isLoading ? (
        <Skeleton cardCount={1} />
      ) : (
        <ListCard>
          {items.map(
            (item) =>
              item && (
                <ListRow
                  key={item.label}
                  accessibleName={item.label}
                  title={item.label}
                  subtitle={item.description}
                  titleColor={item.isDestructive ? 'danger' : 'text'}
                  leading={<Icon icon={item.icon} color={item.isDestructive ? 'danger' : 'accent'} />}
                  trailing={null}
                  onPress={() => selectItem(item)}
                />
              ),
          )}
        </ListCard>
      )}
    </Sheet>
  );
}

/** The "more" button, named "More actions for <title>", with its menu. */
export function MenuButton({ isOutlined, ...menuProps }: MenuProps & { isOutlined?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        isOutlined={isOutlined}
        label={t('common.moreActionsFor', { name: menuProps.title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
