import { Pressable } from 'react-native';

export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
