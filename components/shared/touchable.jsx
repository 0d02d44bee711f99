import { Pressable } from 'react-native';

/** The base of every control: a role, a label, a 44 px target and a pressed state. */
export function Touchable({ label, role = 'button', disabled, className = '', ...props }) {
  if (!label) throw new TypeError('Touchable requires a non-empty label prop');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
