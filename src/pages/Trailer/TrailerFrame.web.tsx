import { useEffect, useEffectEvent, useRef } from 'react';
import {
  FRAME_PERMISSIONS,
  PLAYER_API,
  playerUrl,
  type TrailerFrameProps,
} from './playerPage';

interface PlayerEvents {
  onReady: () => void;
  onError: () => void;
}

declare global {
  interface Window {
    YT?: {
      Player?: new (
        frame: HTMLElement,
        options: { events: PlayerEvents },
      ) => object;
    };
    onYouTubeIframeAPIReady?: () => void;
  }
}

/** The script is fetched when the first trailer opens, and no sooner. */
function withPlayerApi(onLoad: () => void, onError: () => void) {
  if (window.YT?.Player) return onLoad();
  window.onYouTubeIframeAPIReady = onLoad;
  const script = document.createElement('script');
  script.src = PLAYER_API;
  script.onerror = onError;
  document.head.append(script);
}

export function TrailerFrame({
  trailerUrl,
  autoplay,
  onEvent,
}: TrailerFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const report = useEffectEvent(onEvent);

  useEffect(() => {
    const events = {
      onReady: () => frame.current && report('ready'),
      onError: () => frame.current && report('failed'),
    };
    withPlayerApi(() => {
      const Player = window.YT?.Player;
      if (Player && frame.current) new Player(frame.current, { events });
    }, events.onError);
  }, []);

  return (
    <iframe
      ref={frame}
      title="Trailer"
      src={playerUrl(trailerUrl, autoplay, location.origin)}
      allow={FRAME_PERMISSIONS}
      referrerPolicy="strict-origin-when-cross-origin"
      style={FILL}
    />
  );
}

const FILL = { flex: 1, width: '100%', border: 0 };
