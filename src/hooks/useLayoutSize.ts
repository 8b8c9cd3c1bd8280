import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/images/geometry';

/** Returns a view's size, which is zero until its first layout, and the `onLayout` handler that tracks it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
