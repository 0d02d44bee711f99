import { useTheme } from '../../providers/theme-provider.jsx';
import { IconSet } from '../../theme/icon-set.js';

/** A decorative icon. `tone` is a palette colour name. */
export function Icon({ name, size = 20, tone = 'muted' }) {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colors[tone]} />;
}
