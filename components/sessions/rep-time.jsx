import { AppText } from '../shared/app-text.jsx';

export function RepTime({ time, deviation }) {
  return (
    <>
      <AppText variant="title">{time}</AppText>
      {deviation && (
        <AppText variant="caption" tone="muted">
          {deviation}
        </AppText>
      )}
    </>
  );
}
