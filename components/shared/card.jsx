import { Children } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text.jsx';
import { Icon } from './icon.jsx';

export const CARD_CLASS = 'rounded-[16px] border border-border bg-card';

/** A padded card with an optional icon, title and trailing `action`. */
export function Card({ icon, title, action, className = '', children }) {
  return (
    <View className={`gap-3 p-4 ${CARD_CLASS} ${className}`}>
      {title && (
        <View className="flex-row items-center gap-2">
          <Icon name={icon} tone="accent" />
          <AppText variant="bodyStrong" headingLevel={2} className="flex-1">
            {title}
          </AppText>
          {action && <View className="-my-3 -mr-3">{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card of a few rows with dividers. `CardList` is the virtualised equivalent. */
export function RowGroup({ children, ...props }) {
  return (
    <View className={`overflow-hidden ${CARD_CLASS}`} {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} className={index > 0 ? 'border-t border-border' : ''}>
          {child}
        </View>
      ))}
    </View>
  );
}
