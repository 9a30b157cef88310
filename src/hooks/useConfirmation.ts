import { useState } from 'react';

interface Confirmation {
  openDialog: () => void;
  /** Spread these onto a `ConfirmDialog`. */
  dialogProps: { isVisible: boolean; onConfirm: () => void; onCancel: () => void; onHidden: () => void };
}

/** Calls `onConfirmed` after the dialog has closed, because iOS cannot remove a view that presents a modal. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function runIfConfirmed(): void {
    if (dialogState !== 'confirmed') return;
    setDialogState('closed');
    onConfirmed();
  }

  return {
    openDialog: () => setDialogState('open'),
    dialogProps: {
      isVisible: dialogState === 'open',
      onConfirm: () => setDialogState('confirmed'),
      onCancel: () => setDialogState('closed'),
      onHidden: runIfConfirmed,
    },
  };
}
