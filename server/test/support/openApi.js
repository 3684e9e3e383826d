import {readFileSync} from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

const document = YAML.parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);
const ajv = addFormats(new Ajv({strict: false})).addSchema(document, 'api');

export const SCHEMAS = document.components.schemas;

export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, {parameters, ...methods}]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path}`,
      pattern: new RegExp(
        `^${method.toUpperCase()} ${path.replace(/{\w+}/g, '[^/]+')}$`,
      ),
      pointer: `#/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}`,
    })),
);

const findResponsePointer = (operation, status) => {
  const key = status >= 400 ? 'default' : status;
  const definition = operation.responses[key];
  if (!definition) {
    throw new Error(`${operation.route} does not document status ${status}`);
  }
  return definition.$ref ?? `${operation.pointer}/responses/${key}`;
};

/** Throws unless the supertest `response` has a status and a body that openapi.yaml describes. */
export const assertMatchesOpenApi = response => {
  const route = `${response.req.method} ${response.req.path.split('?')[0]}`;
  const operation = OPERATIONS.find(({pattern}) => pattern.test(route));
  const pointer = operation
    ? findResponsePointer(operation, response.status)
    : '#/components/responses/Error';
  const validate = ajv.getSchema(
    `api${pointer}/content/application~1json/schema`,
  );
  if (validate && !validate(response.body)) {
    throw new Error(
      `${route} ${response.status} violates openapi.yaml: ${ajv.errorsText(validate.errors)}`,
    );
  }
};
