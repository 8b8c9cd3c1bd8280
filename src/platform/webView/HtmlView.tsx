import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../../services/interfaces/views';
import { REPLACE_DOCUMENT_SCRIPT } from './replaceDocumentScript';
import { StaticWebView } from './StaticWebView';
import { useLiveDocument } from './useLiveDocument';

// A web view fits its document's viewport to its own width, but never at a scale below 0.25.
// A narrower view is therefore laid out at this scale and reduced by a transform.
const MIN_VIEWPORT_SCALE = 0.3;

interface LiveWebViewProps extends Pick<HtmlViewProps, 'html' | 'isInteractive' | 'onLoad'> {
  onRendererTerminated: () => void;
}

function LiveWebView({ html, isInteractive, onLoad, onRendererTerminated }: LiveWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const { initialHtml, handleInitialLoad } = useLiveDocument({ html, onLoad }, (nextHtml) => {
    webViewRef.current?.injectJavaScript(`
      ${REPLACE_DOCUMENT_SCRIPT}(document, ${JSON.stringify(nextHtml)})
        .then(() => window.ReactNativeWebView.postMessage('loaded'));
      true;
    `);
  });

  return (
    <StaticWebView
      ref={webViewRef}
      html={initialHtml}
      scrollEnabled={isInteractive}
      onLoad={handleInitialLoad}
      onMessage={() => onLoad?.()}
      onRendererTerminated={onRendererTerminated}
    />
  );
}

/** Pinch and double-tap zoom are the web view's own. */
export function HtmlView({
  html,
  contentWidthPx,
  width,
  height,
  isInteractive = false,
  onLoad,
}: HtmlViewProps): ReactElement {
  const [remountCount, setRemountCount] = useState(0);
  const scale = Math.min(1, Math.max(width, 1) / (contentWidthPx * MIN_VIEWPORT_SCALE));

  return (
    <View aria-hidden={!isInteractive} style={[styles.frame, { width, height }, !isInteractive && styles.inert]}>
      <View style={[styles.content, { width: width / scale, height: height / scale, transform: [{ scale }] }]}>
        <LiveWebView
          key={remountCount}
          html={html}
          isInteractive={isInteractive}
          onLoad={onLoad}
          onRendererTerminated={() => setRemountCount(remountCount + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', direction: 'ltr' },
  inert: { pointerEvents: 'none' },
  content: { transformOrigin: 'top left' },
});
