import type { Unsubscribe } from './backend';

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and on every change. */
  observeConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
