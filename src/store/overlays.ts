import { create } from 'zustand';

import { i18n } from '@/i18n';
import { getErrorReason } from '@/logic/errors';
import { getServices } from '@/services';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** Mounted overlay hosts, outermost first. The last one shows the toast. */
  hostIds: readonly string[];
}

export const useOverlayState = create<OverlayState>(() => ({ toast: null, confirmation: null, hostIds: [] }));

const SHORT_TOAST_MS = 4000;
const LONG_TOAST_MS = 8000;
let toastTimer: ReturnType<typeof setTimeout> | undefined;
let isToastStale = false;

export function showToast(toast: Toast): void {
  isToastStale = false;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, toast.isError || toast.action ? LONG_TOAST_MS : SHORT_TOAST_MS);
  useOverlayState.setState({ toast });
}

export function hideToast(): void {
  useOverlayState.setState({ toast: null });
}

/** Called on every press: the current toast then reports an earlier action. */
export function markToastStale(): void {
  isToastStale = true;
}

/** A toast follows the user to the screen that its own action opens, but to no later screen or sheet. */
export function registerToastHost(hostId: string): () => void {
  if (isToastStale) hideToast();
  useOverlayState.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useOverlayState.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

/** Reports a reversible action and offers to reverse it. */
export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}

/** The text to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorReason(error)}`);
}

export function showError(error: unknown): void {
  if (getErrorReason(error) === 'unknown') getServices().crashReporter.reportError(error);
  showToast({ message: getErrorMessage(error), isError: true });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useOverlayState.getState().confirmation?.resolve(false);
  return new Promise((resolve) => {
    useOverlayState.setState({
      confirmation: {
        ...confirmation,
        resolve(isConfirmed) {
          useOverlayState.setState({ confirmation: null });
          resolve(isConfirmed);
        },
      },
    });
  });
}
