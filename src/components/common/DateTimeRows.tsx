import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { toInstant, toLocalDate, toLocalTime, type LocalDate } from '../../../domain/calendar';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateTimePickerProps } from '../../ports/dateTimePicker';
import { ListRow } from '../ui/ListRow';

/** Noon exists on every day, including those with a daylight saving transition at midnight. */
const NOON = '12:00';

interface PickerRowProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate' | 'onConfirm'> {
  title?: string;
  valueText: string;
  disabled?: boolean;
}

function PickerRow({ title, valueText, disabled, onConfirm, ...pickerProps }: PickerRowProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { uses24HourClock } = useFormatters();
  const [isVisible, setIsVisible] = useState(false);
  const rowTitle = title ?? t(`common.${pickerProps.mode}`);

  return (
    <>
      <ListRow
        icon={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        title={rowTitle}
        value={valueText}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsVisible(true);
        }}
      />
      <DateTimePicker
        {...pickerProps}
        isVisible={isVisible}
        title={rowTitle}
        uses24HourClock={uses24HourClock}
        onCancel={() => setIsVisible(false)}
        onConfirm={(value) => {
          setIsVisible(false);
          onConfirm(value);
        }}
      />
    </>
  );
}

interface DateRowProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
  maximumDate?: LocalDate;
  disabled?: boolean;
}

export function DateRow({ date, onChange, maximumDate, disabled }: DateRowProps): ReactNode {
  const { formatRelativeDay } = useFormatters();

  return (
    <PickerRow
      mode="date"
      value={toInstant(date, NOON)}
      valueText={formatRelativeDay(date)}
      maximumDate={maximumDate === undefined ? undefined : toInstant(maximumDate, '23:59')}
      disabled={disabled}
      onConfirm={(value) => onChange(toLocalDate(value))}
    />
  );
}

interface TimeRowProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
  title?: string;
  disabled?: boolean;
}

export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps): ReactNode {
  const { today, formatTime } = useFormatters();

  return (
    <PickerRow
      {...rowProps}
      mode="time"
      value={toInstant(today, time)}
      valueText={formatTime(time)}
      onConfirm={(value) => onChange(toLocalTime(value))}
    />
  );
}
