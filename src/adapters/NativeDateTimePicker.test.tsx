import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../locales/i18n';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-04-01T12:00:00');
const CHOSEN_VALUE = new Date('2027-03-28T12:00:00');

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onConfirm = jest.fn();
  const createPicker = () => (
    <NativeDateTimePicker
      isVisible
      mode="date"
      title="Date"
      value={new Date(INITIAL_VALUE)}
      uses24HourClock={false}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
  render(createPicker());
  return { onConfirm, rerenderPicker: () => screen.rerender(createPicker()) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

describe('NativeDateTimePicker', () => {
  it('confirms the value of the Android dialog', () => {
    const { onConfirm } = renderPicker('android');

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, CHOSEN_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  it('opens the Android dialog once when the parent renders again', () => {
    const { rerenderPicker } = renderPicker('android');

    rerenderPicker();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms only the last iOS value, when Done is pressed', () => {
    const { onConfirm } = renderPicker('ios');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date('2027-03-30T12:00:00'));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_VALUE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
  });
});
