import { useEffect, useId, type ReactElement } from 'react';
import { Dialog } from './Dialog';
import { Toast } from './Toast';
import { answerDialog, hideToast, useOverlayStore } from './overlays';

/**
 * Draws the dialog and the toast. The app mounts one, and each sheet mounts its own, because a modal
 * covers the app's toast and iOS presents a second modal only from inside the first.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { dialog, toast, hostIds } = useOverlayStore();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) {
    return null;
  }
  return (
    <>
      {dialog && <Dialog {...dialog} onAnswer={answerDialog} />}
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </>
  );
}
