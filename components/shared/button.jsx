import { View } from 'react-native';
import { Spinner } from '../feedback/spinner.jsx';
import { AppText } from './app-text.jsx';
import { Icon } from './icon.jsx';
import { Touchable } from './touchable.jsx';

const VARIANTS = {
  primary: { boxClass: 'border-primary bg-primary', tone: 'onPrimary' },
  secondary: { boxClass: 'border-border bg-card', tone: 'text' },
  accent: { boxClass: 'border-border bg-card', tone: 'accent' },
  danger: { boxClass: 'border-danger bg-card', tone: 'danger' },
  text: { boxClass: 'border-transparent', tone: 'accent' },
};

const SIZES = {
  medium: { sizeClass: 'min-h-12 px-3', textVariant: 'bodyStrong' },
  small: { sizeClass: 'px-3', textVariant: 'control' },
};

/** A pill button. `accessibilityLabel` adds context where `label` alone is ambiguous. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled = false,
  className = '',
  onPress,
  ...touchableProps
}) {
  const { boxClass, tone } = VARIANTS[variant];
  const { sizeClass, textVariant } = SIZES[size];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-1.5 ${boxClass} ${sizeClass} ${className}`}
      onPress={() => onPress?.()}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        icon && (
          <View className="narrow:hidden">
            <Icon name={icon} tone={tone} />
          </View>
        )
      )}
      <AppText variant={textVariant} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
