/** The query parameter that carries the message, for each supported gateway. */
const TEXT_PARAMETERS = {kannel: 'text', jasmin: 'content'};

export const SMS_GATEWAY_TYPES = Object.keys(TEXT_PARAMETERS);

/**
 * Returns a client for the organization's HTTP SMS gateway. `send({phone, text})` rejects
 * unless the gateway accepts the message. Parameters in `url`, such as `from`, are kept.
 */
export const createSmsGateway = ({
  type,
  url,
  username,
  password,
  timeoutMs,
}) => ({
  async send({phone, text}) {
    const requestUrl = new URL(url);
    requestUrl.searchParams.set('username', username);
    requestUrl.searchParams.set('password', password);
    requestUrl.searchParams.set('to', phone);
    requestUrl.searchParams.set(TEXT_PARAMETERS[type], text);

    const response = await fetch(requestUrl, {
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`SMS gateway responded with status ${response.status}`);
    }
  },
});
