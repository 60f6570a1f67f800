import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '@/lib/i18n/createI18n';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker() {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <NativeDatePicker title="Due date" value="2026-01-12" maxDate="2026-02-01" {...callbacks} />
    </I18nextProvider>,
  );
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return { ...callbacks, nativeProps: (nativePicker as jest.Mock).mock.lastCall[0] };
}

test('the picker opens on the local date, within the limit', async () => {
  const { nativeProps } = await openPicker();
  expect(nativeProps).toMatchObject({ value: new Date(2026, 0, 12), maximumDate: new Date(2026, 1, 1) });
});

test('a date picked late in the evening keeps its day', async () => {
  const { nativeProps, onSelect } = await openPicker();
  await act(async () => nativeProps.onValueChange({}, new Date(2026, 0, 14, 23, 30)));
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect).toHaveBeenCalledWith('2026-01-14');
});

test('dismissing the picker cancels it', async () => {
  const { nativeProps, onCancel } = await openPicker();
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else nativeProps.onDismiss();
  expect(onCancel).toHaveBeenCalled();
});
