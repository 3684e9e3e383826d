import axios from 'axios';
import {createNetworkError, getResponseError} from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

const createAxiosInstance = ({apiUrl, httpAdapter}) =>
  axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Every status resolves, so that `getResponseError` classifies all of them.
    validateStatus: null,
  });

/** Adds the last interceptor: a call resolves the response body or rejects with an ApiError. */
const addResultInterceptor = (client, onReachabilityChange) =>
  client.interceptors.response.use(
    response => {
      const error = getResponseError(response);
      onReachabilityChange(
        error === null || (error.status !== null && error.status < 500),
      );
      if (error) {
        throw error;
      }
      return response.data;
    },
    error => {
      if (!axios.isAxiosError(error) || axios.isCancel(error)) {
        throw error;
      }
      onReachabilityChange(false);
      throw createNetworkError(error);
    },
  );

export const createPublicClient = ({services, onReachabilityChange}) => {
  const client = createAxiosInstance(services);
  addResultInterceptor(client, onReachabilityChange);
  return client;
};

/** Returns a client that sends the bearer token, and refreshes it once on a 401. */
export const createAuthorizedClient = ({
  services,
  credentials,
  onReachabilityChange,
}) => {
  const client = createAxiosInstance(services);
  const retryClient = createAxiosInstance(services);

  const addBearerToken = config => {
    config.accessToken = credentials.getAccessToken();
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  };
  client.interceptors.request.use(addBearerToken);
  retryClient.interceptors.request.use(addBearerToken);

  client.interceptors.response.use(async response => {
    if (getResponseError(response)?.status !== 401) {
      return response;
    }
    await credentials.refresh(response.config.accessToken);
    return retryClient.request(response.config);
  });
  addResultInterceptor(client, onReachabilityChange);
  return client;
};
