import type { ReactNode } from 'react';

import { useRunRecovery } from '@/hooks/run/useRunRecovery';

import { ScreenBannersContext } from './Screen';
import { SidebarLayout } from './SidebarLayout';
import { SyncBanners } from './SyncBanners';
import { useChunkPreload } from './useChunkPreload';
import { NotificationEffects } from '../notifications/NotificationEffects';
import { RecordingBanner } from '../run/RecordingBanner';
import { UpdateBanner } from '../update/UpdateBanner';

const BANNERS = (
  <>
    <RecordingBanner />
    <SyncBanners />
    <UpdateBanner />
  </>
);

/** What surrounds every screen of a signed-in user. */
export function SignedInShell({ children }: { children: ReactNode }) {
  useRunRecovery();
  useChunkPreload();
  return (
    <ScreenBannersContext value={BANNERS}>
      <SidebarLayout>{children}</SidebarLayout>
      <NotificationEffects />
    </ScreenBannersContext>
  );
}
