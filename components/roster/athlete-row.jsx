import { memo } from 'react';
import { View } from 'react-native';
import { formatAthleteDetails } from '../../domain/athlete.js';
import { joinDetails } from '../../domain/text.js';
import { CheckIcon } from '../forms/check-icon.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Avatar } from '../shared/avatar.jsx';
import { Button } from '../shared/button.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { TextColumn } from '../shared/text-column.jsx';
import { Touchable } from '../shared/touchable.jsx';

export const AthleteRow = memo(function AthleteRow({
  athlete,
  isDefault,
  onEdit,
  onSelect,
  onViewPaces,
  onOpenMenu,
}) {
  const { name } = athlete;
  const details = formatAthleteDetails(athlete);
  return (
    <View className="flex-row flex-wrap items-center justify-end py-2.5 pl-3">
      <TextColumn>
        <Touchable
          label={`${name}, ${joinDetails(details, isDefault && 'default athlete')}`}
          accessibilityHint="Edits this athlete"
          className="flex-row items-center gap-2.5 pr-1"
          onPress={() => onEdit(athlete)}
          onLongPress={() => onSelect(athlete)}
        >
          <Avatar name={name} />
          <View className="flex-1">
            <View className="flex-row items-center gap-1">
              <AppText variant="bodyStrong" numberOfLines={2} className="shrink">
                {name}
              </AppText>
              {isDefault && <Icon name="star" size={15} tone="accent" />}
            </View>
            <AppText variant="caption" tone="muted">
              {details}
            </AppText>
          </View>
        </Touchable>
      </TextColumn>
      <View className="flex-row items-center">
        <Button
          label="View paces"
          accessibilityLabel={`View paces for ${name}`}
          size="small"
          variant="accent"
          onPress={() => onViewPaces(athlete)}
        />
        <IconButton
          label={`More for ${name}`}
          icon="dots-vertical"
          onPress={() => onOpenMenu(athlete)}
        />
      </View>
    </View>
  );
});

export const SelectableAthleteRow = memo(function SelectableAthleteRow({
  athlete,
  isSelected,
  onToggle,
}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={athlete.name}
      subtitle={formatAthleteDetails(athlete)}
      leading={<Avatar name={athlete.name} />}
      trailing={<CheckIcon isChecked={isSelected} />}
      onPress={() => onToggle(athlete)}
    />
  );
});
