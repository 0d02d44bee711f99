import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../providers/theme-provider.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';

export function SwitchRow({ icon, label, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={<IconTile icon={icon} />}
      trailing={
        <View className="min-h-11 justify-center">
          <Switch
            accessibilityLabel={label}
            color={colors.primary}
            value={value}
            onValueChange={onChange}
          />
        </View>
      }
    />
  );
}
