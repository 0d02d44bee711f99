import { ScrollView } from 'react-native';
import { AppText } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';
import { Touchable } from '../shared/touchable.jsx';

/** A selectable pill. `role` is "radio" within a group of choices, or "checkbox" on its own. */
export function Chip({ label, count, icon, role = 'radio', isSelected, className = '', onPress }) {
  const tone = isSelected ? 'accent' : 'text';
  const stateClass = isSelected ? 'border-accent bg-tint' : 'border-border bg-card';
  return (
    <Touchable
      role={role}
      label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-3.5 narrow:px-2.5 ${stateClass} ${className}`}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="label" tone={tone} className="shrink tabular-nums">
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="paragraph" tone={isSelected ? 'accent' : 'muted'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that extends through the screen's gutters. */
export function ChipRow({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
