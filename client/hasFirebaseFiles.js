const { existsSync } = require('node:fs');
const path = require('node:path');

/** Whether the team has put its Firebase settings, for either platform, beside this file. */
module.exports = function hasFirebaseFiles() {
  return ['google-services.json', 'GoogleService-Info.plist'].some((fileName) =>
    existsSync(path.join(__dirname, fileName)),
  );
};
