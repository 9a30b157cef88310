export function EditSplitExpenseScreen(): null {
  return null;
}
