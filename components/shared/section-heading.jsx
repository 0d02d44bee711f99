import { AppText } from './app-text.jsx';

export function SectionHeading({ children }) {
  return (
    <AppText variant="overline" tone="muted" headingLevel={2} className="-mb-1 pt-1">
      {children}
    </AppText>
  );
}
