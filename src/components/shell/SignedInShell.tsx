import type { ReactNode } from 'react';

import { useRunRecovery } from '@/hooks/run/useRunRecovery';
import { useRoleChangeToast } from '@/hooks/teams/useRoleChangeToast';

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
  useRoleChangeToast();
  useChunkPreload();
  return (
    <ScreenBannersContext value={BANNERS}>
      <SidebarLayout>{children}</SidebarLayout>
      <NotificationEffects />
    </ScreenBannersContext>
  );
}
