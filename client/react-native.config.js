const createAutolinkingConfig = require('./createAutolinkingConfig');
const hasFirebaseFiles = require('./hasFirebaseFiles');

module.exports = createAutolinkingConfig({ hasFirebase: hasFirebaseFiles() });
