import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Returns a function from a key, such as 'visit.end.action', to its text in `languageCode`. */
export const createTranslator = languageCode => key => {
  const [area, ...names] = key.split('.');
  const texts = JSON.parse(
    readFileSync(
      path.join('src/translations', languageCode, `${area}.json`),
      'utf8',
    ),
  );
  return names.reduce((value, name) => value[name], texts);
};
