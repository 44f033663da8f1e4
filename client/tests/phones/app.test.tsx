import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { camera } from './native/camera';
import { cameraPermission, fakeSpeech } from './native/expoModules';
import { listErrorReports } from './native/firebase';
import { fakeVideo, videoPlayers } from './native/players';
import { fakeTfliteModule } from './native/poseModel';
import { fakeStoreBilling } from './native/storeBilling';
import { fetchAsUser, launchApp, pressControl, signUp, waitForHome } from './support/app';
import { danceUntil } from './support/dancer';

function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls)
      if (eventName === 'change') listener(state);
  });
}

async function openWatch() {
  await pressControl('button', /^Neon Hearts/);
  await pressControl('button', 'Start chapter 1');
  await screen.findByText('Next: Match');
  const [player] = videoPlayers;
  return player;
}

beforeEach(async () => {
  cameraPermission.granted = true;
  await signUp();
});

test('a new learner dances a scored run and then subscribes', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await openWatch();
  await pressControl('tab', /^Move/);
  await pressControl('tab', '1×');
  await danceUntil(() => screen.queryByLabelText('Results'));

  const score = screen.getByTestId('score').props.children;
  expect(score).toBeGreaterThanOrEqual(90);
  expect(fakeSpeech.speak).toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining(`${score}`),
    expect.anything(),
  );
  await waitFor(async () =>
    expect(await fetchAsUser('/progress')).toMatchObject([{ stage: 'moved', bestScore: score }]),
  );

  await pressControl('button', 'Done');
  await pressControl('button', 'Back');
  await pressControl('button', /^Lagos Bounce/);
  await pressControl('button', 'Subscribe');
  await screen.findByText('Start chapter 1');

  const { id: userId } = await fetchAsUser('/profile');
  expect(fakeStoreBilling.purchase).toHaveBeenCalledWith(
    'monthly',
    Platform.OS === 'ios' ? null : 'base',
    userId,
  );
  expect(await fetchAsUser('/entitlement')).toMatchObject({ active: true, productId: 'monthly' });
  expect(listErrorReports()).toEqual([]);
  expect([...getWarnings()]).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

test('the account is still signed in after a restart', async () => {
  screen.unmount();
  launchApp();
  expect(await waitForHome()).toBeOnTheScreen();
});

test('Watch plays the downloaded file at half speed with its pitch preserved', async () => {
  const player = await openWatch();
  expect(player).toMatchObject({ playing: true, rate: 0.5, preservesPitch: true });
  expect(player.source.uri).toMatch(/^file:.*\/document\/.*\.mp4$/);
});

test('a speed change leaves a paused video paused', async () => {
  const player = await openWatch();
  await pressControl('button', 'Pause');
  await pressControl('radio', '0.75×');
  expect(player).toMatchObject({ playing: false, rate: 0.75 });
});

test('leaving the app during a run pauses the video and releases the camera', async () => {
  const player = await openWatch();
  await pressControl('button', 'Next: Match');
  await danceUntil(() => player.playing);
  setAppState('background');
  expect(player.playing).toBe(false);
  expect(camera).toMatchObject({ isRunning: false, undisposedFrameCount: 0 });
});

test('the camera starts once its permission is granted in the settings', async () => {
  cameraPermission.granted = false;
  await openWatch();
  await pressControl('button', 'Next: Match');
  await pressControl('button', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(camera.isRunning).toBe(false);

  setAppState('background');
  cameraPermission.granted = true;
  setAppState('active');
  await waitFor(() => expect(camera.isRunning).toBe(true));
});

test('a model that fails to load is reported', async () => {
  const createModel = jest.spyOn(fakeTfliteModule, 'createModel').mockImplementation(() => {
    throw new Error('Failed to create interpreter');
  });
  await openWatch();
  await pressControl('button', 'Next: Match');
  await screen.findByText("Motion tracking didn't load");
  createModel.mockRestore();
  await waitFor(() =>
    expect(listErrorReports()).toEqual([{ source: 'model', message: 'Failed to create interpreter' }]),
  );
});

test('a video that fails to load is reported without its path', async () => {
  const player = await openWatch();
  act(() =>
    player.emit('statusChange', { status: 'error', error: { message: `Cannot open ${player.source.uri}` } }),
  );
  await waitFor(() =>
    expect(listErrorReports()).toEqual([{ source: 'video', message: 'Cannot open <redacted>' }]),
  );
});

test('a screen that throws is reported, and Retry opens it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(fakeVideo.VideoPlayer.prototype, 'play').mockImplementationOnce(() => {
    throw new Error('No decoder');
  });
  await pressControl('button', /^Neon Hearts/);
  await pressControl('button', 'Start chapter 1');
  await screen.findByText('We missed a step');
  consoleError.mockRestore();
  await pressControl('button', 'Retry');
  await screen.findByText('Next: Match');
  expect(listErrorReports()).toEqual([{ source: 'render', message: 'No decoder' }]);
});
