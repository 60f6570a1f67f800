import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { BACKGROUND_TIMEOUT_MS } from '@/lib/lock/pin';
import { mockAppState } from '@/test/appState';
import { buildPatient } from '@/test/factories';
import { advanceTime, openTab, press, renderApp, typeText } from '@/test/renderApp';

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

async function openSecondScreeningStep() {
  await press('Screen');
  await press(/Grace/);
  await press(/Suggested/);
  await press('Next');
}

function renderWithPatient() {
  return renderApp({ records: { patient: [buildPatient({ givenName: 'Grace', dob: '1967-06-01' })] } });
}

async function enterPin() {
  for (const digit of '2468') await press(digit);
}

async function lockDuringScreening() {
  const setAppState = mockAppState();
  const { clock } = await renderWithPatient();
  await press(/Protect patient records/);
  await enterPin();
  await enterPin();
  await openSecondScreeningStep();
  await setAppState('background');
  clock.advance(BACKGROUND_TIMEOUT_MS);
  await setAppState('active');
}

test('it closes a sheet and stays on the screen', async () => {
  await renderApp();
  await openTab('More');
  await press(/English/);
  await pressBackButton();
  expect(screen.queryByRole('radio', { name: 'Kiswahili' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('it goes one step back in a screening', async () => {
  await renderWithPatient();
  await openSecondScreeningStep();
  await pressBackButton();
  expect(screen.getByText(/Step 1 of/)).toBeOnTheScreen();
});

test('it asks before dropping typed text', async () => {
  await renderApp();
  await openTab('More');
  await press(/Grace Wanjiru/);
  await typeText('Your name', 'Grace W');
  await pressBackButton();
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('on the lock screen it leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
  await lockDuringScreening();
  await pressBackButton();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('on the lock screen it does not reach the hidden screen', async () => {
  await lockDuringScreening();
  await pressBackButton();
  await enterPin();
  expect(screen.getByText(/Step 2 of/)).toBeOnTheScreen();
});
