import {load} from 'cheerio';
import supertest from 'supertest';
import {createCliActor} from '../../src/services/actors.js';
import {createStaff} from '../../src/services/users.js';
import {generatePhone, readLastCode} from './accounts.js';
import {PROXY_HEADERS} from './client.js';

/** Adds `$`, the parsed page, and `getTexts`, the visible text of each match of a selector. */
const parsePage = (response, url) => {
  const $ = load(response.text ?? '');
  const getTexts = selector =>
    $(selector)
      .toArray()
      .map(element => $(element).text().replace(/\s+/g, ' ').trim());
  return Object.assign(response, {url, $, getTexts});
};

/** Returns a client that keeps cookies, follows redirects and submits forms as a browser does. */
export const createBrowser = server => {
  const cookies = new Map();
  const receivedCookies = [];

  const send = async (method, url, configure = request => request) => {
    const client = supertest(server.url);
    const response = await configure(
      client[method](url)
        .set(PROXY_HEADERS)
        .set('Cookie', [...cookies.values()].join('; ')),
    );
    for (const header of response.headers['set-cookie'] ?? []) {
      const [pair] = header.split(';');
      cookies.set(pair.split('=')[0], pair);
      receivedCookies.push(header);
    }
    return response.status === 303
      ? send('get', response.headers.location)
      : parsePage(response, url);
  };

  const get = url => send('get', url);

  const post = (url, fields) =>
    send('post', url, request => request.type('form').send(fields));

  /** Sends `fields` with the hidden fields of the form on `page` whose action ends in `action`. */
  const submit = (page, action, fields) => {
    const form = page.$(`form[method=post][action$="${action}"]`);
    const hiddenFields = form
      .find('input[type=hidden]')
      .toArray()
      .map(({attribs}) => [attribs.name, attribs.value]);
    return post(form.attr('action'), {
      ...Object.fromEntries(hiddenFields),
      ...fields,
    });
  };

  const getCsrfToken = async () =>
    (await get('/office')).$('[name=csrfToken]').val();

  const upload = async (url, content, csrfToken) => {
    const token = csrfToken ?? (await getCsrfToken());
    return send('post', url, request =>
      request
        .field('csrfToken', token)
        .attach('file', Buffer.from(content), 'cases.csv'),
    );
  };

  const requestCode = async (phone, url = '/office') =>
    submit(await get(url), '/sign-in', {phone});

  const signIn = async (phone, url) =>
    submit(await requestCode(phone, url), '/sign-in/code', {
      code: readLastCode(server, phone),
    });

  return {
    cookies,
    receivedCookies,
    get,
    post,
    submit,
    upload,
    getCsrfToken,
    requestCode,
    signIn,
  };
};

export const provisionStaff = (server, {orgId}, role) =>
  createStaff(server, createCliActor(orgId), {
    name: 'Office User',
    phone: generatePhone(),
    role,
  });

/** Returns a browser in which a new staff member, its `user`, is signed in. */
export const signInNewStaff = async (server, lender, role) => {
  const user = await provisionStaff(server, lender, role);
  const browser = createBrowser(server);
  await browser.signIn(user.phone);
  return {...browser, user};
};
