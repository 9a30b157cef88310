import type { ReactNode } from 'react';

import { toInstant, toLocalDate, toLocalTime } from '../../domain/calendar';
import { DateTimeSheet } from '../../src/components/common/DateTimeSheet';
import type { DateTimePickerProps } from '../../src/ports/dateTimePicker';
import { useTheme } from '../../src/theme/theme';
import { FONT_FAMILIES, RADII, SPACING } from '../../src/theme/tokens';

/** The browser's own date and time inputs, in the sheet that iOS uses. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isDate = props.mode === 'date';

  return (
    <DateTimeSheet
      {...props}
      renderControl={(draft, setDraft) => (
        <input
          type={props.mode}
          aria-label={props.title}
          defaultValue={isDate ? toLocalDate(draft) : toLocalTime(draft)}
          max={props.maximumDate && toLocalDate(props.maximumDate)}
          onChange={({ target: { value, validity } }) => {
            if (value === '' || !validity.valid) return;
            setDraft(isDate ? toInstant(value, toLocalTime(draft)) : toInstant(toLocalDate(draft), value));
          }}
          style={{
            padding: SPACING.lg,
            border: `1px solid ${colors.border}`,
            borderRadius: RADII.tile,
            background: colors.card,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            font: `17px ${FONT_FAMILIES.medium}`,
          }}
        />
      )}
    />
  );
}
