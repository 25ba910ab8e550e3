import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/constants/translations/i18n';
import { PhoneDatePicker } from '@/services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function FakeNativePicker(props) {
    return <View testID="native-picker" {...props} />;
  };
});

async function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PhoneDatePicker
        title="Paid on"
        value="2026-03-05"
        minDate="2000-01-01"
        maxDate="2026-03-31"
        {...callbacks}
      />
    </SafeAreaInsetsContext>,
  );
  return { nativePicker: await screen.findByTestId('native-picker'), ...callbacks };
}

it('passes its value and range as local dates', async () => {
  const { nativePicker } = await renderPicker();

  const { value, minimumDate, maximumDate } = nativePicker.props;
  expect([value, minimumDate, maximumDate].map((date) => date.toDateString())).toEqual([
    'Thu Mar 05 2026',
    'Sat Jan 01 2000',
    'Tue Mar 31 2026',
  ]);
});

it.each([0, 23])('selects the local day once for a date at hour %i', async (hour) => {
  const { nativePicker, onSelect } = await renderPicker();

  fireEvent(nativePicker, 'valueChange', {}, new Date(2026, 2, 20, hour));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2026-03-20']]);
});

it('selects nothing when it is dismissed', async () => {
  const { nativePicker, onSelect, onClose } = await renderPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else fireEvent(nativePicker, 'dismiss');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
