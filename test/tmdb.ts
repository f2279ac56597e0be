import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createTmdbCatalogue } from '@/services/catalogue/tmdb';

export const BRITISH = { language: 'en-GB', region: 'GB' };
export const GERMAN = { language: 'de-DE', region: 'DE' };

type Sent = InternalAxiosRequestConfig;

/** The real client, with `reply` in place of the network. */
export function tmdbReplying(
  reply: (sent: Sent) => { status?: number; body: unknown },
) {
  const sent: Sent[] = [];
  axios.defaults.adapter = async config => {
    sent.push(config);
    const { status = 200, body } = reply(config);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (status < 300) return response;
    throw new AxiosError('', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };
  return { tmdb: createTmdbCatalogue('secret-token'), sent };
}

export const tmdbAnswering = (body: unknown) => tmdbReplying(() => ({ body }));
