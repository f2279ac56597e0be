import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as wait } from 'node:timers/promises';
import { answerApi, refusal, type Shelf } from './api';
import { drawPicture } from './pictures';
import { answerVideoSite } from './player';

const STAND_IN_TOKEN = 'stand-in-token';

const API_HOST = 'api.themoviedb.org';
const PICTURE_HOST = 'image.tmdb.org';
export const STAND_IN_HOSTS = [
  API_HOST,
  PICTURE_HOST,
  'www.youtube-nocookie.com',
  'www.youtube.com',
];

/** An HTTP status, a dropped connection, no answer at all, or a Wi-Fi sign-in page. */
type Fault = number | 'drop' | 'silence' | 'signInPage';

interface Behaviour extends Shelf {
  /** How long the API takes to answer, in ms. */
  delay: number;
  /** Applies to the API, unless `faultWhen` picks other requests. */
  fault: Fault | null;
  faultWhen: (url: URL) => boolean;
}

const USUAL: Behaviour = {
  length: 1_000_000,
  shift: 0,
  delay: 0,
  fault: null,
  faultWhen: url => url.host === API_HOST,
};

const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization',
  'Access-Control-Max-Age': '600',
};

/** TMDB's API and picture host, and the video site, told apart by the Host header. */
export function createStandIn() {
  const requests: URL[] = [];
  let behaviour = USUAL;
  let held = Promise.resolve();

  async function handle(request: IncomingMessage, response: ServerResponse) {
    const host = request.headers.host ?? request.headers[':authority'];
    const url = new URL(`https://${host}${request.url}`);
    url.port = '';
    const send = (status: number, type: string, body: string | Buffer) =>
      response.writeHead(status, { ...CORS, 'Content-Type': type }).end(body);
    const sendJson = ({ status, body }: ReturnType<typeof refusal>) =>
      send(status, 'application/json', JSON.stringify(body));

    if (request.method === 'OPTIONS')
      return response.writeHead(204, CORS).end();
    requests.push(url);

    const { delay, faultWhen, ...now } = behaviour;
    if (url.host === API_HOST) {
      await Promise.all([wait(delay), held]);
    }

    const fault = faultWhen(url) ? now.fault : null;
    if (fault === 'silence') return;
    if (fault === 'drop') return response.destroy();
    if (fault === 'signInPage') return send(200, 'text/html', '<h1>Wi-Fi</h1>');
    if (fault) return sendJson(refusal(fault));

    if (url.host === API_HOST) {
      const isKnown =
        request.headers.authorization === `Bearer ${STAND_IN_TOKEN}`;
      return sendJson(isKnown ? answerApi(url, now) : refusal(401));
    }
    if (url.host === PICTURE_HOST) {
      const picture = drawPicture(url.pathname);
      if (!picture) return sendJson(refusal(404));
      response.setHeader('Cache-Control', 'public, max-age=31536000');
      return send(200, 'image/png', picture);
    }
    const { type, body } = answerVideoSite(url, request.headers.referer);
    return send(200, type, body);
  }

  return {
    handle,
    /** Every request so far, preflights aside. */
    requests,
    apiRequests: () => requests.filter(url => url.host === API_HOST),
    /** Changes how later requests are answered. */
    behave(change: Partial<Behaviour>) {
      behaviour = { ...behaviour, ...change };
    },
    /** The API answers nothing until the function that this gives is called. */
    holdAnswers() {
      let release = () => {};
      held = new Promise(resolve => (release = resolve));
      return release;
    },
  };
}

export type StandIn = ReturnType<typeof createStandIn>;
