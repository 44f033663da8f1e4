import Constants from 'expo-constants';
import { createCrashReporter } from '../../platform/crashes/createCrashReporter';
import { fakeCrashlytics } from './native/firebase';

const reactNativeHandler = jest.fn();
let globalHandler = reactNativeHandler;
ErrorUtils.getGlobalHandler = () => globalHandler;
ErrorUtils.setGlobalHandler = (handler) => (globalHandler = handler);

test('without Firebase, the global error handler stays as it is', () => {
  Constants.expoConfig.extra.hasFirebase = false;
  const previousHandler = globalHandler;
  createCrashReporter();
  expect(globalHandler).toBe(previousHandler);
});

test.each([
  ['an Error', new Error('No account for mia@example.com')],
  ['a string', 'No account for mia@example.com'],
])('%s that is uncaught reaches Crashlytics and React Native redacted', async (_description, thrown) => {
  Constants.expoConfig.extra.hasFirebase = true;
  createCrashReporter();
  await globalHandler(thrown, true);

  const expectedError = expect.objectContaining({ message: 'No account for <redacted>' });
  expect(fakeCrashlytics.recordErrorPromise).toHaveBeenCalledWith(expectedError);
  expect(JSON.stringify(fakeCrashlytics.recordErrorPromise.mock.calls)).not.toContain('mia@');
  expect(reactNativeHandler).toHaveBeenCalledWith(expectedError, true);
});
