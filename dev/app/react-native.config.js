module.exports = require('../../client/createAutolinkingConfig')({ hasFirebase: false });
