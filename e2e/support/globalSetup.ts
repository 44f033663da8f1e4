import { exportDevApp } from '../../dev/server/devApp';

export default async function setUpBrowserTests() {
  // Test workers inherit the environment, and so share this export.
  process.env.DEV_WEB_DIRECTORY = await exportDevApp();
}
