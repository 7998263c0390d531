import { createSerialRunner, rejectAfterTimeout } from '@/logic/async';
import { AppError, type ErrorReason, getErrorReason } from '@/logic/errors';
import type { Backend, DocumentWrite } from '@/services/backend';
import type { SqlDatabase, SqlStatement } from '@/services/storage';

export interface UploadItem {
  /** Usually the main document's path. A newer item with the same id replaces a waiting one. */
  clientId: string;
  /** Names the item to the user, such as the task's title. */
  label: string;
  /** Committed as one batch. A replay must leave the same state. */
  writes: DocumentWrite[];
  /** Replaces this item, at the same position, if the server refuses it. */
  fallback?: Omit<UploadItem, 'clientId'>;
}

interface UploadQueueOptions {
  userId: string;
  backend: Pick<Backend, 'commitWrites'>;
  /** With a null database the queue lives in memory only. */
  getDatabase(): Promise<SqlDatabase | null>;
  onItemsChanged(items: readonly UploadItem[]): void;
  onItemRefused(item: UploadItem): void;
}

export const UPLOAD_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;
const REFUSAL_REASONS: readonly ErrorReason[] = ['forbidden', 'invalidInput'];

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/** Uploads one user's items in order. An item leaves only when acknowledged, superseded or refused. */
export function createUploadQueue({
  userId,
  backend,
  getDatabase,
  onItemsChanged,
  onItemRefused,
}: UploadQueueOptions) {
  const runSerially = createSerialRunner();
  let items: readonly UploadItem[] | undefined;
  let isConnected = true;
  let isUploading = false;
  let isClosed = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishItems(nextItems: readonly UploadItem[]): readonly UploadItem[] {
    items = nextItems;
    if (!isClosed) onItemsChanged(nextItems);
    return nextItems;
  }

  async function loadItems(): Promise<readonly UploadItem[]> {
    if (items) return items;
    const database = await getDatabase();
    const rows = await database?.selectRows<{ item_json: string }>(
      'SELECT item_json FROM upload_queue WHERE user_id = ? ORDER BY sequence',
      [userId],
    );
    return publishItems((rows ?? []).map((row) => JSON.parse(row.item_json) as UploadItem));
  }

  async function storeItems(nextItems: readonly UploadItem[], statement: SqlStatement): Promise<void> {
    await (await getDatabase())?.runStatements([statement]);
    publishItems(nextItems);
  }

  /** Removes or replaces `item`. Resolves to false if a newer item superseded it meanwhile. */
  function settleItem(item: UploadItem, replacement: UploadItem | undefined): Promise<boolean> {
    return runSerially(async () => {
      const [firstItem, ...laterItems] = await loadItems();
      if (firstItem !== item || isClosed) return false;
      const condition = 'WHERE user_id = ? AND client_id = ?';
      const params = [userId, item.clientId];
      if (replacement) {
        await storeItems([replacement, ...laterItems], {
          sql: `UPDATE upload_queue SET item_json = ? ${condition}`,
          params: [JSON.stringify(replacement), ...params],
        });
      } else {
        await storeItems(laterItems, { sql: `DELETE FROM upload_queue ${condition}`, params });
      }
      return true;
    });
  }

  async function uploadItem(item: UploadItem): Promise<void> {
    try {
      await rejectAfterTimeout(backend.commitWrites(userId, item.writes), UPLOAD_TIMEOUT_MS);
    } catch (error) {
      if (!REFUSAL_REASONS.includes(getErrorReason(error))) throw error;
      if (await settleItem(item, item.fallback && { ...item.fallback, clientId: item.clientId }))
        onItemRefused(item);
      return;
    }
    await settleItem(item, undefined);
  }

  async function uploadItems(): Promise<void> {
    if (isUploading) return;
    isUploading = true;
    clearTimeout(retryTimer);
    try {
      await runSerially(loadItems);
      while (items?.[0] && isConnected && !isClosed) {
        await uploadItem(items[0]);
        retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch {
      // A timeout, an expired sign-in or a storage error: the item stays first in the queue.
      if (!isClosed) retryTimer = setTimeout(uploadItems, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isUploading = false;
    }
  }

  return {
    /** Resolves once the item is stored on the device; rejects with `storageFull` if it cannot be. */
    async enqueueItem(item: UploadItem): Promise<void> {
      await runSerially(async () => {
        const otherItems = (await loadItems()).filter(({ clientId }) => clientId !== item.clientId);
        await storeItems([...otherItems, item], {
          sql: 'INSERT OR REPLACE INTO upload_queue (user_id, client_id, item_json) VALUES (?, ?, ?)',
          params: [userId, item.clientId, JSON.stringify(item)],
        });
      }).catch((error: unknown) => {
        throw new AppError('storageFull', 'Failed to insert the item into upload_queue', { cause: error });
      });
      void uploadItems();
    },

    /** Call at launch and on every connectivity change. */
    setConnected(nextIsConnected: boolean): void {
      isConnected = nextIsConnected;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      void uploadItems();
    },

    closeQueue(): void {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
