import { exportDevApp } from '../../dev/server/devApp';
import { startBuildServer } from './buildServer';

export default async function setUpBrowserTests() {
  // Test workers inherit the environment, and so share this export.
  process.env.DEV_WEB_DIRECTORY = await exportDevApp();
  // Started after the export, so that two bundlers never run at once.
  const buildServer = await startBuildServer();
  return () => buildServer.close();
}
