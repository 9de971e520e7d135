// Reads the output of `npm run build:bundles`, prints each bundle's size, and fails if a bundle
// contains a forbidden module or lacks its platform's widget.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const { findForbiddenModules } = require('./findForbiddenModules');

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const REQUIRED_MODULE_BY_PLATFORM = {
  ios: '/src/platform/expo/publishWidgetSnapshot.ios.ts',
  android: '/src/platform/expo/registerWidgetTask.android.ts',
};

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const [platform, requiredModule] of Object.entries(REQUIRED_MODULE_BY_PLATFORM)) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  const format = bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${megabytes} MB of ${format}, ${sources.length} modules`);

  const errors = findForbiddenModules(sources).map((module) => `contains ${module}`);
  if (!sources.includes(requiredModule)) errors.push(`lacks ${requiredModule}`);
  for (const error of errors) {
    console.error(`The ${platform} bundle ${error}`);
    process.exitCode = 1;
  }
}
