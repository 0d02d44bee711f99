import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../providers/theme-provider.jsx';

export function Spinner({ label = 'Loading', size = 18, tone = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={colors[tone]} />;
}
