import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A layout event can arrive after its item has left the list, and FlashList throws on such an event. */
function Cell({ onLayout, ...viewProps }: ViewProps) {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}

/** FlashList with the app's defaults. It changes its layout while rendering, so never update `data` in a transition. */
export function RecyclingList<Item extends { id: string }>(listProps: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      CellRendererComponent={Cell}
      // By default the list would scroll to follow an item when the data changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
