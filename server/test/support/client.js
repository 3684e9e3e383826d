import supertest from 'supertest';
import {assertMatchesOpenApi} from './openApi.js';

export const PROXY_HEADERS = {'X-Forwarded-Proto': 'https'};

/**
 * Returns supertest methods that send `token` and check each response against openapi.yaml.
 * With several `urls`, consecutive requests alternate between them.
 */
export const createClient = (urls, token) => {
  let requestCount = 0;
  const createMethod = method => (path, body) => {
    const url = urls[requestCount++ % urls.length];
    const request = supertest(url)[method](path);
    request.set(PROXY_HEADERS).expect(assertMatchesOpenApi);
    return (token ? request.auth(token, {type: 'bearer'}) : request).send(body);
  };
  const methods = ['get', 'head', 'post', 'put', 'patch', 'delete'];
  return {
    token,
    ...Object.fromEntries(
      methods.map(method => [method, createMethod(method)]),
    ),
  };
};
