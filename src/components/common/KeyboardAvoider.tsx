import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardTop } from './hooks/useKeyboardTop';

interface KeyboardAvoiderProps extends Omit<ViewProps, 'onLayout'> {
  /** Padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset: number;
}

/**
 * Keeps its children above the keyboard; an edge-to-edge window is not resized
 * for it. The view must start at the top of the window. KeyboardAvoidingView
 * ignores a keyboard that is open when it mounts, as between two steps of a form.
 */
export function KeyboardAvoider({
  bottomInset,
  style,
  ...viewProps
}: KeyboardAvoiderProps) {
  const [height, setHeight] = useState(0);
  const keyboardTop = useKeyboardTop() ?? height;
  const paddingBottom = Math.max(0, height - bottomInset - keyboardTop);

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
