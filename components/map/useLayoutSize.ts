import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../../helpers/mercator';

/** Returns a view's last non-zero size, and the `onLayout` handler that measures it. */
export const useLayoutSize = (initialSize: Size) => {
  const [size, setSize] = useState(initialSize);
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const {width, height} = layout;
    if (
      width > 0 &&
      height > 0 &&
      (width !== size.width || height !== size.height)
    ) {
      setSize({width, height});
    }
  };
  return [size, onLayout] as const;
};
