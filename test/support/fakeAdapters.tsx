import { View } from 'react-native';
import { FakePushGateway } from '@/dev/FakePushGateway';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeFileSharing } from './FakeFileSharing';
import { FakePhotoPicker } from './FakePhotoPicker';
import { createDatabaseOpener } from './sqlite';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

export function createFakeAdapters() {
  return {
    DatePicker: FakeDatePicker,
    deviceLock: new FakeDeviceLock(),
    fileSharing: new FakeFileSharing(),
    photoPicker: new FakePhotoPicker(),
    pushGateway: new FakePushGateway(),
    openDatabase: createDatabaseOpener(),
  };
}
