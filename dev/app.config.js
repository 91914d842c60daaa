const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });

// This project only serves JavaScript. The native build, with its plugins and images, comes from
// the root config.
module.exports = {
    name: exp.name,
    slug: exp.slug,
    version: exp.version,
    scheme: exp.scheme,
    sdkVersion: exp.sdkVersion,
    userInterfaceStyle: exp.userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single' },
};
