import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/constants/translations/i18n';
import { PhoneDatePicker } from '@/services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function buildPicker(callbacks) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PhoneDatePicker
        title="Paid on"
        value="2026-03-05"
        minDate="2000-01-01"
        maxDate="2026-03-31"
        {...callbacks}
      />
    </SafeAreaInsetsContext>
  );
}

async function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderAsync(buildPicker(callbacks));
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { nativeProps: nativePicker.mock.lastCall[0], ...callbacks };
}

it('passes its value and range as local dates', async () => {
  const { nativeProps } = await renderPicker();

  const { value, minimumDate, maximumDate } = nativeProps;
  expect([value, minimumDate, maximumDate].map((date) => date.toDateString())).toEqual([
    'Thu Mar 05 2026',
    'Sat Jan 01 2000',
    'Tue Mar 31 2026',
  ]);
});

it.each([0, 23])('selects the local day once for a date at hour %i', async (hour) => {
  const { nativeProps, onSelect } = await renderPicker();

  act(() => nativeProps.onValueChange({}, new Date(2026, 2, 20, hour)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2026-03-20']]);
});

it('selects nothing when it is dismissed', async () => {
  const { nativeProps, onSelect, onClose } = await renderPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else nativeProps.onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('does not reopen the system dialog when its form renders again', async () => {
    await renderPicker();

    await screen.rerenderAsync(buildPicker({ onSelect: jest.fn(), onClose: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the system dialog when it unmounts', async () => {
    await renderPicker();

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
