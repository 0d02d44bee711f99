import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/use-back-handler.js';
import { useOverlayRegistration } from '../../store/overlay-store.js';
import { MOTION_DURATION_MS } from '../../theme/tokens.js';
import { AppText } from './app-text.jsx';
import { IconButton } from './icon-button.jsx';
import { Overlay } from './overlay.jsx';

const DISMISS_DRAG_DISTANCE = 80;
const FILL_STYLE = { flex: 1 };
const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const FADE_OUT = FadeOut.duration(MOTION_DURATION_MS);
const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

function SheetPanel({ title, isTall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  return (
    <Animated.View style={[FILL_STYLE, offsetStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="grow"
        style={{ minHeight: insets.top + 16 }}
        onPress={() => onClose()}
      />
      <View
        className={`w-full max-w-content shrink self-center rounded-t-[24px] border border-b-0 border-border bg-page ${isTall ? 'h-[760px]' : ''}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="pl-4 pr-1.5 pt-2">
            <View className="h-1 w-10 self-center rounded-full bg-muted opacity-50" />
            <View className="flex-row items-center py-1">
              <AppText variant="figure" headingLevel={1} numberOfLines={2} className="flex-1">
                {title}
              </AppText>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

/**
 * A bottom sheet, open while mounted and hidden while another screen covers its own.
 * A portal passes props on one render late, which moves a text field's cursor, so keep the state
 * of a text field in a child of the sheet.
 */
export function Sheet({ title, isTall = false, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useOverlayRegistration(isFocused);
  useBackHandler(isFocused, onClose);

  // The keyboard must not stay attached to a field behind the sheet, or to one that is gone.
  useEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <Overlay>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={[FILL_STYLE, { display: isFocused ? 'flex' : 'none' }]}
      >
        <View className="absolute inset-0 bg-backdrop" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={FILL_STYLE}
        >
          <SheetPanel title={title} isTall={isTall} onClose={onClose}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}
