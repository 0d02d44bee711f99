import { Portal } from '@gorhom/portal';
import { useId } from 'react';
import { View } from 'react-native';

/** Draws `children` above every screen, and above the overlays that mounted before it. */
export function Overlay({ children }) {
  // The portal host renders its nodes as an array, without keys of its own.
  const key = useId();
  return (
    <Portal>
      <View key={key} collapsable={false} pointerEvents="box-none" className="absolute inset-0">
        {children}
      </View>
    </Portal>
  );
}
