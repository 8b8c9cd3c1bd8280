import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { emitWebViewEvent, getWebView, injectJavaScript } from '../../../tests/support/webView.mock';
import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => jest.requireActual('../../../tests/support/webView.mock'));

const PROPS = { html: '<p>First</p>', contentWidthPx: 800, width: 360, height: 500 };

beforeEach(() => injectJavaScript.mockClear());

it('ignores the system font scale', () => {
  render(<HtmlView {...PROPS} />);

  expect(getWebView()).toHaveProp('textZoom', 100);
});

it.each([
  ['about:blank', true],
  ['https://example.com', false],
  ['tel:5550142', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  render(<HtmlView {...PROPS} />);

  expect(getWebView()).toHaveProp('originWhitelist', ['*']);
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('hides a thumbnail from touches and screen readers', () => {
  render(<HtmlView {...PROPS} />);

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  expect(isHiddenFromAccessibility(getWebView())).toBe(true);
});

it('lets an interactive view scroll', () => {
  render(<HtmlView {...PROPS} isInteractive />);

  expect(screen.root).not.toHaveStyle({ pointerEvents: 'none' });
  expect(getWebView()).toHaveProp('scrollEnabled', true);
});

it('reduces a thumbnail below the minimum viewport scale with a transform', () => {
  render(<HtmlView {...PROPS} width={120} height={170} />);

  expect(screen.toJSON()).toMatchObject({
    children: [
      { props: { style: expect.arrayContaining([{ width: 240, height: 340, transform: [{ scale: 0.5 }] }]) } },
    ],
  });
});

it('injects new html instead of navigating to it', async () => {
  render(<HtmlView {...PROPS} />);
  await emitWebViewEvent('onLoad');

  screen.rerender(<HtmlView {...PROPS} html="<p>Second</p>" />);

  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('<p>Second</p>'));
  expect(getWebView()).toHaveProp('source', { html: '<p>First</p>' });
});

it('injects only the latest html that arrived during the initial load', async () => {
  render(<HtmlView {...PROPS} />);
  screen.rerender(<HtmlView {...PROPS} html="<p>Second</p>" />);
  screen.rerender(<HtmlView {...PROPS} html="<p>Third</p>" />);

  await emitWebViewEvent('onLoad');

  expect(injectJavaScript.mock.calls).toEqual([[expect.stringContaining('<p>Third</p>')]]);
});

it('calls onLoad for the initial html and for its replacement', async () => {
  const onLoad = jest.fn();
  render(<HtmlView {...PROPS} onLoad={onLoad} />);
  await emitWebViewEvent('onLoad');

  screen.rerender(<HtmlView {...PROPS} html="<p>Second</p>" onLoad={onLoad} />);
  await emitWebViewEvent('onMessage');

  expect(onLoad).toHaveBeenCalledTimes(2);
});

it('remounts with the latest html after its renderer is terminated', async () => {
  render(<HtmlView {...PROPS} />);
  screen.rerender(<HtmlView {...PROPS} html="<p>Second</p>" />);

  await emitWebViewEvent('onContentProcessDidTerminate');

  expect(getWebView()).toHaveProp('source', { html: '<p>Second</p>' });
});
