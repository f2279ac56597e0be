import escape from 'lodash/escape';

/** YouTube's IFrame Player API, which tells whether a video will play. */
export const PLAYER_API = 'https://www.youtube.com/iframe_api';
export const FRAME_PERMISSIONS = 'autoplay; encrypted-media; fullscreen';

export type PlayerEvent = 'ready' | 'failed';

export interface TrailerFrameProps {
  trailerUrl: string;
  autoplay: boolean;
  onEvent: (event: PlayerEvent) => void;
}

/** YouTube's own controls give play, pause and seek. */
export const playerUrl = (
  trailerUrl: string,
  autoplay: boolean,
  origin: string,
) =>
  `${trailerUrl}?${new URLSearchParams({
    autoplay: autoplay ? '1' : '0',
    enablejsapi: '1',
    playsinline: '1',
    rel: '0',
    fs: '0',
    origin,
  })}`;

/** The phone's page around the player. YouTube refuses an embed that no page refers to. */
export const playerPage = (url: string) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>body { margin: 0 } iframe { position: fixed; width: 100%; height: 100%; border: 0 }</style>
<iframe id="player" title="Trailer" allow="${FRAME_PERMISSIONS}" src="${escape(url)}"></iframe>
<script>
  const tell = event => () => window.ReactNativeWebView.postMessage(event);
  window.onYouTubeIframeAPIReady = () =>
    new YT.Player('player', { events: { onReady: tell('ready'), onError: tell('failed') } });
</script>
<script src="${PLAYER_API}" onerror="tell('failed')()"></script>`;
