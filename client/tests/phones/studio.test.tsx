import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ActionSheetIOS, Platform } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { SHOULD_SKIP_FFMPEG_TESTS } from '../../../server/tests/support/ffmpeg';
import { listErrorReports } from './native/firebase';
import { videoPlayers } from './native/players';
import { pressControl, signIn } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

beforeEach(async () => {
  await signIn(TEST_LOGINS.editor.email);
  await pressControl(/button|tab/, 'Profile');
  await pressControl('button', /^Studio/);
});

test('a chapter previews with the phantom, and leaving it releases the player', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await pressControl('button', /^Neon Hearts/);
  await pressControl('button', /^1\. /);
  await screen.findByText('Preview');
  await screen.findByTestId('preview-phantom');
  await pressControl('button', 'Play');
  const player = [...videoPlayers].at(-1);
  expect(player).toMatchObject({ playing: true, loop: true });

  await pressControl('button', 'Back');

  await waitFor(() => expect(videoPlayers.has(player)).toBe(false));
  expect(listErrorReports()).toEqual([]);
  expect([...getWarnings()]).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

const testWithFfmpeg = SHOULD_SKIP_FFMPEG_TESTS ? test.skip : test;

testWithFfmpeg('a video is picked where the phone keeps it, and sent from disk (needs ffmpeg)', async () => {
  const uri = 'file:///mock/cache/IMG_0042.MOV';
  const picker = Platform.OS === 'ios' ? launchImageLibraryAsync : getDocumentAsync;
  picker.mockResolvedValue({ assets: [{ uri, name: 'IMG_0042.MOV', fileName: 'IMG_0042.MOV' }] });
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, choose) => choose(options.indexOf('Photo library')));
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(async (url, { httpMethod, headers }) => {
      const response = await fetch(url, { method: httpMethod, headers, body: 'not a video' });
      return { status: response.status, headers: {}, body: await response.text() };
    });
  await pressControl('button', 'New routine');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Night Bus');
  await pressControl('button', 'Create draft');

  await pressControl('button', 'Choose a video');

  await screen.findByText(/isn't a video we can read/);
  expect(upload.mock.contexts).toMatchObject([{ uri }]);
});
