module.exports = () => globalThis.stopApi();
