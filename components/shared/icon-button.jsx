import { Icon } from './icon.jsx';
import { Touchable } from './touchable.jsx';

const VARIANT_CLASSES = { plain: '', outlined: 'h-12 w-12 border border-border' };

export function IconButton({ label, icon, tone = 'muted', variant = 'plain', disabled, onPress }) {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      className={`items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
