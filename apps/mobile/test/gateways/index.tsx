import { TextInput } from 'react-native';

import { createFakeBilling } from './billing';
import { createFakeBiometrics } from './biometrics';
import { createFakeFileSharing } from './file-sharing';
import { createFakePush } from './push';
import { createFakeReminders } from './reminders';

/** Select a value with `fireEvent.changeText(screen.getByLabelText(title), value)`. */
function FakeDateTimePicker({ title, onSelect, onClose }) {
  const selectValue = (value) => {
    onClose();
    onSelect(value);
  };
  return <TextInput aria-label={title} onChangeText={selectValue} />;
}

export function createFakeGateways() {
  return {
    push: createFakePush(),
    billing: createFakeBilling(),
    reminders: createFakeReminders(),
    biometrics: createFakeBiometrics(),
    fileSharing: createFakeFileSharing(),
    createFormFile: async ({ name }) => new Blob([name]),
    DateTimePicker: FakeDateTimePicker,
  };
}
