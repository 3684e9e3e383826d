import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const pathsByName = new Map();

/** Returns the path data of a Material Design icon. Loading all 7,000 would cost 16 MiB. */
export const getIconPath = name => {
  if (!pathsByName.has(name)) {
    const svg = readFileSync(
      require.resolve(`@mdi/svg/svg/${name}.svg`),
      'utf8',
    );
    pathsByName.set(name, / d="([^"]+)"/.exec(svg)[1]);
  }
  return pathsByName.get(name);
};
