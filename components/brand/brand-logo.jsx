import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText } from '../shared/app-text.jsx';

/** A drop split by a rising line, beside the wordmark. */
export function BrandLogo({ headingLevel }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-1">
      <Svg aria-hidden width={26} height={26} viewBox="0 0 24 24" fill={colors.primary}>
        <Path d="M12 1.5C9.2 5.2 4.5 10.2 4.5 15c0 .5.05 1 .14 1.45L18.2 10.6C16.6 7.4 13.9 4 12 1.5Z" />
        <Path d="M19.05 12.7 5.45 18.65A7.5 7.5 0 0 0 19.5 15c0-.75-.17-1.52-.45-2.3Z" />
      </Svg>
      <AppText variant="wordmark" headingLevel={headingLevel} className="pr-1">
        dewsplit
      </AppText>
    </View>
  );
}
