import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText, DEFAULT_MAX_FONT_SCALE } from '../shared/app-text.jsx';
import { Icon } from '../shared/icon.jsx';
import { FieldError } from './field-error.jsx';

// A single-line input takes no line height, which would shift its text off centre on iOS.
const VARIANT_CLASSES = {
  text: 'min-h-[46px] font-body text-[1rem]',
  figure: 'min-h-[60px] font-display text-[2rem] tabular-nums',
  multiline: 'h-[8rem] py-3 font-body text-body',
};

export function getBorderClass(error, isFocused) {
  if (error) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border';
}

/**
 * A labelled input with its `error`, or else its `hint`, below. `trailing` goes inside the box and
 * `action` beside it. Other props go to the TextInput.
 */
export function TextField({
  label,
  isLabelHidden = false,
  variant = 'text',
  icon,
  trailing,
  action,
  hint,
  error,
  isFirstInvalid = false,
  completedSubmitCount = 0,
  onBlur,
  ...inputProps
}) {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);

  // A refused submit focuses the first invalid field, which scrolls its error into view.
  const focusIfInvalid = useEffectEvent(() => isFirstInvalid && inputRef.current?.focus());
  useEffect(() => {
    if (completedSubmitCount > 0) focusIfInvalid();
  }, [completedSubmitCount]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View className="flex-row gap-2">
        <View
          className={`flex-1 flex-row items-center gap-2 rounded-[12px] border bg-card pl-3.5 ${getBorderClass(error, isFocused)}`}
        >
          {icon && <Icon name={icon} />}
          <TextInput
            ref={inputRef}
            aria-label={label}
            multiline={variant === 'multiline'}
            textAlignVertical={variant === 'multiline' ? 'top' : 'center'}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            className={`min-w-0 flex-1 pr-2 text-text outline-none ${VARIANT_CLASSES[variant]}`}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
          />
          {trailing}
        </View>
        {action}
      </View>
      {error && <FieldError message={error} />}
      {!error && hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
