import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The size of the view that gets `onLayout`: 0 by 0 until it is measured. */
export function useLayoutSize() {
  const [size, setSize] = useState({width: 0, height: 0});

  return {
    ...size,
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setSize({width: layout.width, height: layout.height}),
  };
}
