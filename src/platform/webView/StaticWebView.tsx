import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

// iOS turns phone numbers into links by default. The library warns when this array's identity changes.
const DATA_DETECTOR_TYPES: WebViewProps['dataDetectorTypes'] = ['none'];

interface StaticWebViewProps extends Pick<WebViewProps, 'onLoad' | 'onMessage' | 'scrollEnabled'> {
  ref: Ref<WebView>;
  html: string;
  /** The view stays blank after the system terminates its renderer, so the caller must remount it. */
  onRendererTerminated: () => void;
}

/** A web view that lays `html` out as the printer does and never navigates. */
export function StaticWebView({ html, onRendererTerminated, ...webViewProps }: StaticWebViewProps): ReactElement {
  return (
    <WebView
      {...webViewProps}
      source={{ html }}
      // A URL outside originWhitelist would open in the browser without reaching onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onRenderProcessGone={onRendererTerminated}
      onContentProcessDidTerminate={onRendererTerminated}
      textZoom={100}
      contentMode="mobile"
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      textInteractionEnabled={false}
      automaticallyAdjustContentInsets={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
