import { act, render } from '@testing-library/react-native';
import { emitWebViewEvent, getWebView, injectJavaScript } from '../../../tests/support/webView.mock';
import type { MeasureRequest } from '../../document/layout/layoutEngine';
import { createWebViewLayoutEngine } from './createWebViewLayoutEngine';

jest.mock('react-native-webview', () => jest.requireActual('../../../tests/support/webView.mock'));
jest.useFakeTimers();

const REQUEST = { fonts: [{ fileName: 'inter.woff2' }], pageHtml: '<p>Maya</p>' } as MeasureRequest;
const MEASUREMENTS = { main: [{ gapPx: 0, heightPx: 20, lines: [] }], sidebar: [] };

beforeEach(() => injectJavaScript.mockClear());

function renderLayoutEngine() {
  const { layoutEngine, LayoutEngineHost } = createWebViewLayoutEngine();
  render(<LayoutEngineHost />);
  return layoutEngine;
}

const postFirstResponse = () =>
  emitWebViewEvent('onMessage', { data: JSON.stringify({ requestId: 1, result: MEASUREMENTS }) });

it('measures a request that was made before the page loaded', async () => {
  const measurements = renderLayoutEngine().measureBlocks(REQUEST);
  expect(injectJavaScript).not.toHaveBeenCalled();

  await emitWebViewEvent('onLoad');
  await postFirstResponse();

  expect(await measurements).toEqual(MEASUREMENTS);
});

it('remounts the web view after a request times out', async () => {
  const failure = renderLayoutEngine().measureBlocks(REQUEST).catch(String);
  const stalledWebView = getWebView();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await failure).toMatch(/timed out/);
  expect(getWebView() === stalledWebView).toBe(false);
});

it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'rejects a pending request on %s',
  async (handlerName) => {
    const failure = renderLayoutEngine().measureBlocks(REQUEST).catch(String);

    await emitWebViewEvent(handlerName);

    expect(await failure).toMatch(/was unloaded/);
  },
);

it('sends the fonts again to a remounted page', async () => {
  const layoutEngine = renderLayoutEngine();
  await emitWebViewEvent('onLoad');
  await Promise.all([layoutEngine.measureBlocks(REQUEST), postFirstResponse()]);
  await emitWebViewEvent('onRenderProcessGone');
  await emitWebViewEvent('onLoad');

  await Promise.all([layoutEngine.measureBlocks(REQUEST), postFirstResponse()]);

  expect(injectJavaScript).toHaveBeenNthCalledWith(2, expect.stringContaining('inter.woff2'));
});

it('sends the fonts again after the host itself is remounted', async () => {
  const { layoutEngine, LayoutEngineHost } = createWebViewLayoutEngine();
  const { unmount } = render(<LayoutEngineHost />);
  await emitWebViewEvent('onLoad');
  await Promise.all([layoutEngine.measureBlocks(REQUEST), postFirstResponse()]);
  unmount();
  render(<LayoutEngineHost />);
  await emitWebViewEvent('onLoad');

  await Promise.all([layoutEngine.measureBlocks(REQUEST), postFirstResponse()]);

  expect(injectJavaScript).toHaveBeenNthCalledWith(2, expect.stringContaining('inter.woff2'));
});
