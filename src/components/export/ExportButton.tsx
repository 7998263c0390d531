import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';

import { type ExportScopes, ExportSheet } from './ExportSheet';
import { Button, IconButton } from '../ui/Button';

/** Exports a table as CSV or as a one-page PDF. With several `scopes`, the user chooses one. */
export function ExportButton({ scopes }: { scopes: ExportScopes }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = { icon: Share, label: t('results.export.title'), onPress: () => setIsOpen(true) };
  return (
    <>
      {isWide ? (
        <Button {...buttonProps} variant="secondary" isCompact />
      ) : (
        <IconButton {...buttonProps} isOutlined />
      )}
      {isOpen && <ExportSheet scopes={scopes} onClose={() => setIsOpen(false)} />}
    </>
  );
}
