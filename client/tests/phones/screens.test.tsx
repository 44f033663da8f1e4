import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { TEST_LOGINS } from '../../../dev/testLogins';
import palette from '../../src/theme/palette.json';
import { pressControl, signIn } from './support/app';

const consoleError = jest.spyOn(console, 'error');
// NativeWind logs a class that makes it remount a component.
const consoleLog = jest.spyOn(console, 'log');

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleLog).not.toHaveBeenCalled();
  expect([...getWarnings()]).toEqual([]);
});

test('Explore and Progress render', async () => {
  await signIn(TEST_LOGINS.subscriber.email);
  await pressControl(/button|tab/, 'Explore');
  expect(await screen.findByRole('checkbox', { name: 'Latin' })).toBeOnTheScreen();
  await pressControl(/button|tab/, 'Progress');
  expect(await screen.findAllByRole('button', { name: /^Delete/ })).not.toHaveLength(0);
});

test('the dark theme changes the colours of class names', async () => {
  await signIn(TEST_LOGINS.subscriber.email);
  await pressControl(/button|tab/, 'Profile');
  await pressControl('button', 'Appearance');
  await pressControl('radio', 'Dark');
  await pressControl('button', 'Back');
  await pressControl('button', /Edit profile$/);
  expect(await screen.findByLabelText(/weight/i)).toHaveStyle({ color: palette.dark.ink, fontSize: 16 });
});

test("Studio's list, overview and chapter form render", async () => {
  await signIn(TEST_LOGINS.editor.email);
  await pressControl(/button|tab/, 'Profile');
  await pressControl('button', 'Studio');
  await screen.findByRole('heading', { name: 'Studio' });
  await pressControl('button', 'Neon Hearts');
  await pressControl('button', /^1\. /);
  expect(await screen.findByRole('slider')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back returns to the first step of onboarding', async () => {
    await signIn();
    await pressControl('button', 'Next');
    act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  });
}
