import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../ports/dateTimePicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderControl: (draft: Date, setDraft: (draft: Date) => void) => ReactNode;
}

/** Rendered only while the sheet is open, so each opening starts from `value`. */
function DraftEditor({ value, onConfirm, renderControl }: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);

  return (
    <>
      {renderControl(draft, setDraft)}
      <Button label={t('common.done')} onPress={() => onConfirm(draft)} />
    </>
  );
}

/** Gives an inline date or time control a sheet and a confirm button. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactNode {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <DraftEditor {...props} />
    </Sheet>
  );
}
