import type { ReactNode } from 'react';

import { ScreenBannersContext } from './Screen';
import { SidebarLayout } from './SidebarLayout';
import { SyncBanners } from './SyncBanners';
import { NotificationEffects } from '../notifications/NotificationEffects';
import { UpdateBanner } from '../update/UpdateBanner';

const BANNERS = (
  <>
    <SyncBanners />
    <UpdateBanner />
  </>
);

/** What surrounds every screen of a signed-in user. */
export function SignedInShell({ children }: { children: ReactNode }) {
  return (
    <ScreenBannersContext value={BANNERS}>
      <SidebarLayout>{children}</SidebarLayout>
      <NotificationEffects />
    </ScreenBannersContext>
  );
}
