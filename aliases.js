const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'api',
  'components',
  'constants',
  'domain',
  'hooks',
  'location',
  'navigation',
  'providers',
  'recording',
  'records',
  'redux',
  'screens',
  'translations',
  'uploads',
  'utils',
];

/** Import aliases for Babel and Vite: `@components` resolves to `src/components`. */
module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `@${name}`,
    path.join(__dirname, 'src', name),
  ]),
);
