import { FAKE_PASSWORD } from './fakes/backend';
import { advanceTime, openTab, press, pressInDialog, typeText } from './renderApp';

/** Fills in and sends the Sign in screen, which must be open. */
export async function signIn(email: string, password = FAKE_PASSWORD): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  await press('Sign in');
  await advanceTime();
}

/** Ends on the Sign in screen. */
export async function signOut(): Promise<void> {
  await openTab('More');
  await press('Sign out');
  await pressInDialog('Sign out');
  await press('Continue');
}
