import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * The CellRendererComponent of every FlashList. A layout event can arrive after the list has shrunk,
 * and FlashList throws if it reaches the onLayout of an index that no longer exists.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({onLayout, ...props}: ViewProps) {
  const latestOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
    return () => {
      latestOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => latestOnLayout.current?.(event)} />;
}
