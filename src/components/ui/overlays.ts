import { create } from 'zustand';
import type { IconName } from './Icon';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error' | 'info';
}

interface OverlayState {
  dialog: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
  /** The mounted `OverlayHost`s, of which the last one draws. */
  hostIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ dialog: null, toast: null, hostIds: [] }));

export function answerDialog(isConfirmed: boolean): void {
  useOverlayStore.getState().dialog?.resolve(isConfirmed);
  useOverlayStore.setState({ dialog: null });
}

/** Opens the app's dialog and resolves to true if the member confirms. It cancels a dialog that is still open. */
export function askConfirmation(options: ConfirmOptions): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolve) => useOverlayStore.setState({ dialog: { ...options, resolve } }));
}

export function showToast(text: string, tone: ToastMessage['tone'] = 'success'): void {
  useOverlayStore.setState({ toast: { text, tone } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}
