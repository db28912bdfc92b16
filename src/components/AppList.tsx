import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type AppListRef<Item> = FlashListRef<Item>;

// A new first item must appear at the top, not push the list down to keep the old one in view.
const NO_SCROLL_ANCHOR = { disabled: true };

/** The app's virtualised list. */
export function AppList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<AppListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...props}
    />
  );
}

/**
 * When the data shrinks, a layout event can arrive after its cell was recycled or removed, and
 * FlashList throws on an index that no longer exists.
 */
function ListCell({
  onLayout,
  style,
  children,
  ref,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
