import { createContext, useCallback, useContext, useState } from 'react';
import { FlatList, View } from 'react-native';

// Mounted rows, in screen heights. At the top, where the header's controls re-render every row,
// little more than the visible rows is mounted.
const WINDOW_SIZE_AT_TOP = 1.25;
const WINDOW_SIZE_SCROLLED = 7;
const TOP_OFFSET_LIMIT = 10;

const LastIndexContext = createContext(0);

const getId = (item) => item.id;

function CardCell({ index, onLayout, onFocusCapture, children }) {
  const topClass = index === 0 ? 'rounded-t-[16px] border-t' : '';
  const bottomClass = index === useContext(LastIndexContext) ? 'rounded-b-[16px]' : '';
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-card ${topClass} ${bottomClass}`}
      onLayout={onLayout}
      onFocusCapture={onFocusCapture}
    >
      {children}
    </View>
  );
}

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
  const [isAtTop, setIsAtTop] = useState(true);
  const renderItem = useCallback(({ item }) => renderRow(item), [renderRow]);
  return (
    <LastIndexContext value={items.length - 1}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        CellRendererComponent={CardCell}
        ListHeaderComponent={header && <View className="gap-2.5 pb-3">{header}</View>}
        ListEmptyComponent={empty}
        ListFooterComponent={footer && <View className="gap-3 pt-3">{footer}</View>}
        contentContainerClassName="w-full max-w-content grow self-center px-4 py-3"
        windowSize={isAtTop ? WINDOW_SIZE_AT_TOP : WINDOW_SIZE_SCROLLED}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_OFFSET_LIMIT)}
        strictMode
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </LastIndexContext>
  );
}
