import { act, renderHook } from '@testing-library/react-native';

import { useConfirmation } from './useConfirmation';

function renderOpenDialog() {
  const onConfirmed = jest.fn();
  const { result } = renderHook(() => useConfirmation(onConfirmed));
  act(() => result.current.openDialog());
  return { result, onConfirmed };
}

describe('useConfirmation', () => {
  it('calls onConfirmed only after the confirmed dialog is hidden', () => {
    const { result, onConfirmed } = renderOpenDialog();

    act(() => result.current.dialogProps.onConfirm());
    expect(onConfirmed).not.toHaveBeenCalled();
    act(() => result.current.dialogProps.onHidden());

    expect(onConfirmed).toHaveBeenCalledTimes(1);
  });

  it('does not call onConfirmed after the cancelled dialog is hidden', () => {
    const { result, onConfirmed } = renderOpenDialog();

    act(() => result.current.dialogProps.onCancel());
    act(() => result.current.dialogProps.onHidden());

    expect(onConfirmed).not.toHaveBeenCalled();
  });
});
