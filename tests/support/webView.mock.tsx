import { act, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();

/** Replaces the native view of react-native-webview, and exposes its props under the test ID `web-view`. */
export class WebView extends Component {
  injectJavaScript = injectJavaScript;

  render() {
    return <View testID="web-view" {...this.props} />;
  }
}

export function getWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

export function emitWebViewEvent(handlerName: string, nativeEvent = {}): Promise<void> {
  return act(async () => getWebView().props[handlerName]({ nativeEvent }));
}
