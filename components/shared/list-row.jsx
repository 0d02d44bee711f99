import { View } from 'react-native';
import { AppText } from './app-text.jsx';
import { TextColumn } from './text-column.jsx';
import { Touchable } from './touchable.jsx';

const ROW_CLASS =
  'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 px-3 py-2';

/** A title and subtitle between `leading` and `trailing`. With `onPress` it is one control. */
export function ListRow({ title, subtitle, tone, leading, trailing, onPress, ...touchableProps }) {
  const content = (
    <>
      {leading}
      <TextColumn basis="narrow" className={leading ? '' : 'pl-1'}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </TextColumn>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      className={ROW_CLASS}
      onPress={() => onPress()}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}
