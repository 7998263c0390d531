import type { ReactNode } from 'react';

import { ScreenBannersContext } from './Screen';
import { SidebarLayout } from './SidebarLayout';
import { SyncBanners } from './SyncBanners';

const BANNERS = <SyncBanners />;

/** What surrounds every screen of a signed-in user. */
export function SignedInShell({ children }: { children: ReactNode }) {
  return (
    <ScreenBannersContext value={BANNERS}>
      <SidebarLayout>{children}</SidebarLayout>
    </ScreenBannersContext>
  );
}
