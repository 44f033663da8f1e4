import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { createAdapters } from '../../../platform/createAdapters';
import { App } from '../../../src/App';
// Loading it here keeps its first transformation out of a test's timeouts.
import '../../../src/routes/deferredChunk';
import { keychain } from '../native/expoModules';

const API_ORIGIN = process.env.API_ORIGIN;

configure({ asyncUtilTimeout: 60_000 });

export function launchApp() {
  render(<App adapters={createAdapters()} />);
}

/** Presses the first control with this role and name, once it is there and enabled. */
export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(control);
}

/** Reads from the API with the token in the keychain. */
export async function fetchAsUser(path) {
  const { token } = JSON.parse(keychain.get('glowstep.credentials'));
  const response = await fetch(`${API_ORIGIN}/api/v1${path}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.json();
}

/** Launches a fresh installation and signs in, by default to a new account. */
export async function signIn(email = `${randomUUID()}@glowstep.test`) {
  await AsyncStorage.clear();
  launchApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressControl('button', 'Send me a code');

  const codeField = await screen.findByLabelText('Sign-in code');
  const messages = await (await fetch(`${API_ORIGIN}/dev/sign-in-codes`)).json();
  fireEvent.changeText(codeField, messages.find((message) => message.email === email).code);
}

/** Takes a new account through onboarding to Home. */
export async function signUp() {
  await signIn();
  await pressControl('button', 'Next');
  await pressControl('checkbox', 'Afro');
  await pressControl('button', 'Start dancing');
  await waitForHome();
}

export function waitForHome() {
  return screen.findByRole('heading', { name: 'Afro' });
}
