import {
  TEST_ADMINISTRATOR,
  TEST_CODE,
  TEST_OFFICER,
  TEST_REVIEWER,
} from './server/testLogins.js';

export const printAddresses = ({previewUrl, apiUrl}) =>
  console.log(`
  App preview   ${previewUrl}
  Back office   ${previewUrl}/office
  API           ${apiUrl}

  Officer       ${TEST_OFFICER.phone}
  Reviewer      ${TEST_REVIEWER.phone}
  Administrator ${TEST_ADMINISTRATOR.phone}
  Code          ${TEST_CODE}

  Press Ctrl-C to stop.
`);
