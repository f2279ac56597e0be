// A model of YouTube's IFrame Player API: only the parts that the app uses.

const NOT_EMBEDDABLE = 150;
const NO_REFERRER = 153;

const API_SCRIPT = `
window.YT = {
  Player: function (target, { events }) {
    const frame = typeof target === 'string' ? document.getElementById(target) : target;
    const hear = ({ source, data }) => {
      if (source !== frame.contentWindow) return;
      clearInterval(asking);
      events[data.event]?.({ data: data.code, target: this });
    };
    const asking = setInterval(() => frame.contentWindow?.postMessage('listening', '*'), 50);
    addEventListener('message', hear);
    this.destroy = () => {
      clearInterval(asking);
      removeEventListener('message', hear);
      frame.remove();
    };
  },
};
window.onYouTubeIframeAPIReady?.();`;

const playerPage = (autoplay: boolean, error?: number) => `<!doctype html>
<html lang="en"><title>Stand-in player</title>
<body style="margin:0;height:100vh;display:grid;place-content:center;gap:12px;background:#000;color:#fff;font:16px sans-serif;text-align:center">
<main style="display:contents">
<p role="status"></p>
<button></button>
<input type="range" aria-label="Seek" value="0">
</main>
<script>
  const error = ${error};
  const [state, toggle] = ['p', 'button'].map(tag => document.querySelector(tag));
  let playing = ${autoplay} && !error;
  const show = () => {
    state.textContent = playing ? 'Playing' : 'Paused';
    toggle.textContent = playing ? 'Pause' : 'Play';
  };
  toggle.onclick = () => { playing = !playing; show(); };
  show();
  addEventListener('message', () => {
    const origin = new URLSearchParams(location.search).get('origin');
    parent.postMessage({ event: 'onReady' }, origin);
    if (error) parent.postMessage({ event: 'onError', code: error }, origin);
  }, { once: true });
</script>`;

export function answerVideoSite(url: URL, referrer: string | undefined) {
  if (url.pathname === '/iframe_api') {
    return { type: 'text/javascript', body: API_SCRIPT };
  }
  const refusal = url.pathname.endsWith('/refused')
    ? NOT_EMBEDDABLE
    : undefined;
  const autoplay = url.searchParams.get('autoplay') === '1';
  return {
    type: 'text/html',
    body: playerPage(autoplay, referrer ? refusal : NO_REFERRER),
  };
}
