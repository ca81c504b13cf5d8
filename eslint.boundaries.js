const { readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = 'apps/mobile/src';
const FEATURES = readdirSync(path.join(__dirname, SOURCE_DIRECTORY, 'features')).map((name) => `features/${name}`);

/** The layers that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: [...FEATURES, 'shell', 'common'],
  shell: ['common', 'store', 'services', 'domain', 'ui'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, ['common', 'store', 'services', 'domain', 'ui']])),
  common: ['store', 'services', 'domain', 'ui'],
  ui: [],
  store: ['db', 'services', 'domain'],
  db: ['domain'],
  // `ui` is for the device's picker sheet; `db` for the type of the database.
  services: ['db', 'domain', 'ui'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowedLayers],
  message: `${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const deviceOnlyZone = {
  target: Object.keys(ALLOWED_IMPORTS)
    .filter((layer) => layer !== 'services')
    .map((layer) => `${SOURCE_DIRECTORY}/${layer}`)
    .concat(`${SOURCE_DIRECTORY}/app-root.tsx`, 'apps/preview'),
  from: [`${SOURCE_DIRECTORY}/services/device`, 'apps/mobile/modules'],
  message: 'Only the device entry point imports device code. Use Services.',
};

const zones = [
  ...layerZones,
  deviceOnlyZone,
  {
    target: [SOURCE_DIRECTORY, 'apps/mobile/index.tsx', 'apps/mobile/modules'],
    from: ['apps/mobile/test', 'apps/preview', 'apps/server'],
    message: 'Fakes and server code must not reach a device bundle.',
  },
  { target: 'apps/server', from: ['apps/mobile', 'apps/preview'], message: 'The server may import only holiday-api.' },
  { target: 'packages', from: 'apps', message: 'A shared package must not import an app.' },
];

function forbidPackages(layers, patterns) {
  const message = 'This layer runs without React and Expo.';
  return {
    files: layers.map((layer) => `${SOURCE_DIRECTORY}/${layer}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: patterns.map((regex) => ({ regex, message })) }] },
  };
}

module.exports = [
  { rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } },
  forbidPackages(['store', 'db'], ['^(react|@?expo)', '^jotai$']),
  forbidPackages(['domain'], ['^(react|@?expo|jotai|drizzle)']),
  {
    files: [`${SOURCE_DIRECTORY}/{domain,store,features,common,shell}/**`],
    rules: {
      'no-restricted-globals': ['error', { name: 'Date', message: 'Hermes caches the time zone. Use Clock.' }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**`, 'packages/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it. Copy, then sort.' }],
    },
  },
];
