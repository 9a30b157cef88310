import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { DateTimeSheet } from '../components/common/DateTimeSheet';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { useTheme } from '../theme/theme';

/** Android's picker is a system dialog. The declarative component would reopen it on every parent render. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { isVisible, mode } = props;
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      maximumDate: props.maximumDate,
      is24Hour: props.uses24HourClock,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    })
  );

  useEffect(() => {
    if (!isVisible) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);

  return null;
}

/** The iOS picker is an inline view that reports every change, so it needs a sheet and a confirm button. */
function IosPicker(props: DateTimePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const locale = `${i18n.language}@calendar=gregorian;numbers=latn;hours=${props.uses24HourClock ? 'h23' : 'h12'}`;

  return (
    <DateTimeSheet
      {...props}
      renderControl={(draft, setDraft) => (
        <DateTimePicker
          mode={props.mode}
          display="spinner"
          value={draft}
          maximumDate={props.maximumDate}
          locale={locale}
          themeVariant={isDark ? 'dark' : 'light'}
          textColor={colors.text}
          onValueChange={(_event, value) => setDraft(value)}
          style={styles.picker}
        />
      )}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
