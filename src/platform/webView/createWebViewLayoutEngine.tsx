import { withTimeout } from 'es-toolkit';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { createLayoutEngine, LAYOUT_PAGE_HTML, type LayoutEngine } from '../../document/layout/layoutEngine';
import type { Services } from '../../services/Services';
import { createScriptChannel, type ScriptChannel } from './createScriptChannel';
import { StaticWebView } from './StaticWebView';

const REQUEST_TIMEOUT_MS = 15_000;

type WebViewLayoutEngine = Pick<Services, 'layoutEngine' | 'LayoutEngineHost'> & Pick<ScriptChannel, 'evaluateScript'>;

/** One loaded copy of the layout page. */
interface PageSession {
  sessionId: number;
  channel: ScriptChannel;
  engine: LayoutEngine;
}

function createPageSession(sessionId: number): PageSession {
  const channel = createScriptChannel();
  return { sessionId, channel, engine: createLayoutEngine(channel.evaluateScript) };
}

/** Measures in one web view, which is remounted after a failed request or the termination of its renderer. */
export function createWebViewLayoutEngine(): WebViewLayoutEngine {
  const usePageSession = create(() => createPageSession(0));

  function restartSession({ sessionId, channel }: PageSession): void {
    // Each request of a failed session calls this; only the first restarts it.
    if (sessionId !== usePageSession.getState().sessionId) return;
    usePageSession.setState(createPageSession(sessionId + 1));
    channel.rejectPendingRequests(new Error(`The layout page of sessionId ${sessionId} was unloaded`));
  }

  async function runInSession<Result>(sendRequest: (session: PageSession) => Promise<Result>): Promise<Result> {
    const session = usePageSession.getState();
    try {
      return await withTimeout(() => sendRequest(session), REQUEST_TIMEOUT_MS);
    } catch (error) {
      restartSession(session);
      throw error;
    }
  }

  function LayoutEngineHost(): ReactElement {
    const session = usePageSession();
    const webViewRef = useRef<WebView>(null);

    // An error boundary can unmount the host, which unloads its page.
    useEffect(() => () => restartSession(session), [session]);

    return (
      <View aria-hidden style={styles.host}>
        <StaticWebView
          key={session.sessionId}
          ref={webViewRef}
          html={LAYOUT_PAGE_HTML}
          onLoad={() => session.channel.connect((script) => webViewRef.current?.injectJavaScript(script))}
          onMessage={({ nativeEvent }) => session.channel.receiveMessage(nativeEvent.data)}
          onRendererTerminated={() => restartSession(session)}
        />
      </View>
    );
  }

  return {
    layoutEngine: { measureBlocks: (request) => runInSession(({ engine }) => engine.measureBlocks(request)) },
    evaluateScript: (expression) => runInSession(({ channel }) => channel.evaluateScript(expression)),
    LayoutEngineHost,
  };
}

const styles = StyleSheet.create({
  // A detached, hidden or zero-size web view can stall, so this one is full size beneath the screens.
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
