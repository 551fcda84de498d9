const {createHash} = require('node:crypto');

/** Resolves each asset to a number of its own, as Metro does. jest-expo resolves every asset to 1. */
module.exports = {
  process(_source, filePath) {
    const digest = createHash('sha256').update(filePath).digest();
    return {code: `module.exports = ${digest.readUIntBE(0, 6)};`};
  },
};
