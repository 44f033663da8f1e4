import type { Page } from '@playwright/test';
import { installDancerCamera } from './support/dancerCamera';
import { expect, test } from './support/fixtures';
import { getButton, getPracticePath, RUN_TIMEOUT } from './support/practice';

test.use({ permissions: ['camera'], serviceWorkers: 'block' });

/** Records every camera track in `cameraTracks`. Opening the camera waits for `cameraGate`, if it is set. */
function watchCamera() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.cameraTracks = [];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.cameraTracks.push(...stream.getTracks());
    await window.cameraGate?.promise;
    return stream;
  };
}

/** Makes every frame report 200 ms, and keeps the model that found the latest pose in `trackingVariant`. */
function simulateSlowWorker() {
  window.Worker = class extends Worker {
    postMessage(request, transfer) {
      if (request.type === 'load') this.variant = request.variant;
      super.postMessage(request, transfer);
    }

    set onmessage(listener) {
      super.onmessage = (event) => {
        if (event.data.result?.pose) {
          event.data.result.processingMs = 200;
          window.trackingVariant = this.variant;
        }
        listener(event);
      };
    }
  };
}

function readTrackStates(page: Page): Promise<string[]> {
  return page.evaluate(() => window.cameraTracks.map(({ readyState }) => readyState));
}

/** Chromium's synthetic camera shows no person, so this hint means that the model has seen its frames. */
async function waitForTracking(page: Page): Promise<void> {
  await expect(page.getByText('Step in', { exact: true })).toBeVisible(RUN_TIMEOUT);
}

function leavePractice(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^(Back|Close)/ })
    .last()
    .click();
}

test.beforeEach(async ({ signInAsNewLearner }) => {
  await signInAsNewLearner();
});

test('a camera that opens after the learner has left is released', async ({ page }) => {
  await page.addInitScript(watchCamera);
  await page.addInitScript(() => (window.cameraGate = Promise.withResolvers()));
  await page.goto(getPracticePath('match'));
  await expect.poll(() => readTrackStates(page), RUN_TIMEOUT).toEqual(['live']);

  await leavePractice(page);
  await expect(page.getByTestId('pro-video')).toHaveCount(0);
  await page.evaluate(() => window.cameraGate.resolve());

  await expect.poll(() => readTrackStates(page)).toEqual(['ended']);
});

test('a camera that is unplugged is reported, and Retry resumes tracking', async ({ page }) => {
  await page.addInitScript(watchCamera);
  await page.goto(getPracticePath('match'));
  await waitForTracking(page);

  await page.evaluate(() => window.cameraTracks[0].stop());
  await expect(page.getByText("The camera didn't start")).toBeVisible(RUN_TIMEOUT);
  await getButton(page, 'Retry').click();

  await waitForTracking(page);
  expect(await readTrackStates(page)).toEqual(['ended', 'live']);
});

test('a frame that cannot be copied is skipped', async ({ page }) => {
  await page.addInitScript(() => {
    const original = window.createImageBitmap;
    window.createImageBitmap = () => {
      window.createImageBitmap = original;
      return Promise.reject(new DOMException('The ImageBitmap could not be allocated.', 'InvalidStateError'));
    };
  });
  await page.goto(getPracticePath('match'));

  await waitForTracking(page);
});

test('a browser that cannot keep up goes on tracking with the lite model', async ({ page }) => {
  await installDancerCamera(page);
  await page.addInitScript(simulateSlowWorker);
  await page.goto(getPracticePath('match'));

  await expect.poll(() => page.evaluate(() => window.trackingVariant), RUN_TIMEOUT).toBe('lite');
});
