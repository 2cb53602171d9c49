import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList `CellRendererComponent` that sends a layout event only to its current handler. FlashList
 * throws when an event arrives for an index that the list has since lost (Shopify/flash-list#2291).
 */
export function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
