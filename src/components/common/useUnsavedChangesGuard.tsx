import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuard {
  /** The screen must render this. */
  discardDialog: ReactNode;
  /** Goes back without asking, after a save or a deletion. */
  leaveScreen: () => void;
}

/** Asks before a back button or gesture removes a screen that has unsaved changes. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveScreen(): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardChangesDialog
      isVisible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
