import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../providers/theme-provider.jsx';

/** A decorative Material Community icon. `tone` is a palette colour name. */
export function Icon({ name, size = 20, tone = 'muted' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
