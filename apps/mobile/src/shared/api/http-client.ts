import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
  });
}
