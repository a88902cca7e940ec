import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** A view's width, and the `onLayout` that measures it. Until then: the window less `marginsDp`. */
export function useWidth(marginsDp) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);

  function onLayout({ nativeEvent }) {
    // A hidden view measures nothing.
    if (nativeEvent.layout.width > 0) setMeasured(nativeEvent.layout.width);
  }

  return [measured || window.width - marginsDp, onLayout];
}
