import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient(apiUrl) {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Whether repeating the failed request could succeed: no reply, 429 or 5xx. */
export function isTransientError(error) {
  const status = error.response?.status;
  return status === undefined || status === 429 || status >= 500;
}
