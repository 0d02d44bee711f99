import { Text } from 'react-native';

const VARIANT_CLASSES = {
  overline: 'font-strong text-overline tracking-[0.8px]',
  caption: 'font-body text-caption',
  captionStrong: 'font-strong text-caption',
  control: 'font-strong text-control',
  label: 'font-strong text-label',
  paragraph: 'font-body text-label',
  body: 'font-body text-body',
  bodyStrong: 'font-strong text-body',
  heading: 'font-display text-heading',
  title: 'font-display text-title tabular-nums',
  figure: 'font-display text-figure tabular-nums',
  statistic: 'font-display text-statistic tabular-nums narrow:text-figure',
  hero: 'font-display text-hero tabular-nums narrow:text-figure',
  clock: 'font-display text-[76px] leading-[84px] tabular-nums',
  headerTitle: 'font-display text-[21px] leading-[28px]',
  axis: 'font-body text-[12px] leading-[16px]',
  initials: 'font-strong text-[15px] leading-[20px]',
  wordmark: 'font-wordmark text-[22px] leading-[28px]',
};

const TONE_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  onPrimary: 'text-onPrimary',
  cold: 'text-cold',
  mild: 'text-mild',
  warm: 'text-warm',
  hot: 'text-hot',
  danger: 'text-danger',
};

/** Very large text, and text in a fixed frame, scales less with the user's text size. */
const MAX_FONT_SCALES = {
  statistic: 1.6,
  hero: 1.4,
  clock: 1,
  headerTitle: 1,
  axis: 1,
  initials: 1,
  wordmark: 1,
};
export const DEFAULT_MAX_FONT_SCALE = 2;

/** All text. `variant` and `tone` set type and colour; `className` is for layout only. */
export function AppText({
  variant = 'body',
  tone = 'text',
  headingLevel,
  className = '',
  ...props
}) {
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
