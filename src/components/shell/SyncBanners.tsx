import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { dismissRefusedItem, useIsOffline, useSyncState } from '@/store/syncState';

import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

/** An upload that finishes sooner than this shows no banner. */
const SLOW_UPLOAD_MS = 3000;

function PendingUploadsBanner({ labels, isOffline }: { labels: string[]; isOffline: boolean }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOffline && !isSlow) return null;
  return (
    <>
      <Notice
        isBanner
        icon={CloudUpload}
        message={t('shell.pendingUploads', { count: labels.length })}
        action={{ label: t('shell.showPendingUploads'), onPress: () => setIsListOpen(true) }}
      />
      {isListOpen && (
        <Sheet title={t('shell.pendingUploadsTitle')} onClose={() => setIsListOpen(false)}>
          <AppText color="textSecondary">{t('shell.pendingUploadsHint')}</AppText>
          <ListCard>
            {labels.map((label, index) => (
              <ListRow key={index} title={label} leading={<Icon icon={CloudUpload} />} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

export function SyncBanners() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isPersistent, pendingItems, refusedItems } = useSyncState();
  return (
    <>
      {isOffline && (
        <Notice
          isBanner
          severity="warning"
          icon={CloudOff}
          message={t(isPersistent ? 'shell.offline' : 'shell.offlineInSecondTab')}
        />
      )}
      {pendingItems.length > 0 && (
        <PendingUploadsBanner labels={pendingItems.map(({ label }) => label)} isOffline={isOffline} />
      )}
      {refusedItems.map((item) => (
        <Notice
          key={item.label}
          isBanner
          severity="error"
          message={t(item.fallback ? 'shell.uploadRefusedRunKept' : 'shell.uploadRefused', {
            label: item.label,
          })}
          onDismiss={() => dismissRefusedItem(item)}
        />
      ))}
    </>
  );
}
