const { expo: productionConfig } = require('../app.json');

// File paths in the production config start with "./" and are relative to the parent directory.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
