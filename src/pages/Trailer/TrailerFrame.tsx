import Constants from 'expo-constants';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import { EMBED_ORIGIN } from '@/services/catalogue/trailerLinks';
import { playerPage, playerUrl, type TrailerFrameProps } from './playerPage';

/** YouTube wants an app to name itself by its bundle id, as if that were a site. */
const APP_ORIGIN = `https://${Constants.expoConfig?.ios?.bundleIdentifier}`;
const OWN_PAGES = ['about:', `${APP_ORIGIN}/`, `${EMBED_ORIGIN}/embed/`];

function openOutside(url: string) {
  if (url.startsWith('https://')) void Linking.openURL(url);
}

/** The player's links, such as its logo, must not turn the frame into a browser. */
function staysInFrame({ url, isTopFrame }: ShouldStartLoadRequest) {
  const stays =
    isTopFrame === false || OWN_PAGES.some(page => `${url}/`.startsWith(page));
  if (!stays) openOutside(url);
  return stays;
}

export function TrailerFrame({
  trailerUrl,
  autoplay,
  onEvent,
}: TrailerFrameProps) {
  const html = playerPage(playerUrl(trailerUrl, autoplay, APP_ORIGIN));
  const fail = () => onEvent('failed');

  return (
    <WebView
      aria-label="Trailer player"
      source={{ html, baseUrl: APP_ORIGIN }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysInFrame}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent: { data } }) => {
        if (data === 'ready' || data === 'failed') onEvent(data);
      }}
      onError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      // YouTube's cookies would otherwise pile up, beyond the reach of a wipe.
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: 'transparent' },
});
