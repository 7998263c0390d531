import type { Pagination } from '@/hooks/planner/usePagedQuery';

import { Button } from '../ui/Button';

/** Renders nothing after the last page. */
export function NextPageButton({ pagination, label }: { pagination: Pagination; label: string }) {
  if (!pagination.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      isCompact
      label={label}
      isPending={pagination.isLoadingPage}
      onPress={pagination.loadNextPage}
    />
  );
}
