import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useConfirmation } from '../../hooks/useConfirmation';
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
  const blockedAction = useRef<NavigationAction>(null);
  const { openDialog, dialogProps } = useConfirmation(() => {
    if (blockedAction.current) navigation.dispatch(blockedAction.current);
  });

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    blockedAction.current = data.action;
    openDialog();
  });

  function leaveScreen(): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  }

  return { discardDialog: <DiscardChangesDialog {...dialogProps} />, leaveScreen };
}
