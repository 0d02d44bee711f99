import { useCallback } from 'react';
import { FlatList, View } from 'react-native';

const getId = (item) => item.id;

/**
 * A screen's virtualised list, drawn as one card below a scrolling `header`. `renderRow` takes an
 * item; keep its identity stable and return a memoised component.
 */
export function CardList({
  items,
  getKey = getId,
  renderRow,
  header,
  empty,
  footer,
  ...listProps
}) {
  const lastIndex = items.length - 1;

  const renderItem = useCallback(
    ({ item, index }) => {
      const topClass = index === 0 ? 'rounded-t-[16px] border-t' : '';
      const bottomClass = index === lastIndex ? 'rounded-b-[16px]' : '';
      return (
        <View
          className={`overflow-hidden border-x border-b border-border bg-card ${topClass} ${bottomClass}`}
        >
          {renderRow(item)}
        </View>
      );
    },
    [lastIndex, renderRow],
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header && <View className="gap-2.5 pb-3">{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer && <View className="gap-3 pt-3">{footer}</View>}
      contentContainerClassName="w-full max-w-content grow self-center px-4 py-3"
      initialNumToRender={12}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
