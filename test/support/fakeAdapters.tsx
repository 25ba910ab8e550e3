import { View } from 'react-native';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

export function createFakeAdapters() {
  return {
    DatePicker: FakeDatePicker,
  };
}
