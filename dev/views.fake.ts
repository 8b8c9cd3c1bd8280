import { createElement, type ReactElement, useEffect, useEffectEvent } from 'react';
import type { DatePickerProps, HtmlViewProps } from '../src/services/interfaces/views';

// These views name their host components instead of importing React Native, so that they also load in plain Node.

/** Tests read the document with `screen.getByTestId('html-view').props.html`. */
export function FakeHtmlView({ onLoad, ...props }: HtmlViewProps): ReactElement {
  const notifyLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => {
    notifyLoad();
  }, [props.html]);
  return createElement('View', { testID: 'html-view', ...props });
}

/** Tests pick with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`, or fire `dismiss`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('View', { testID: 'date-picker', ...props });
}

export function FakeBannerView(): ReactElement {
  return createElement('View', { accessibilityLabel: 'Advertisement' });
}
