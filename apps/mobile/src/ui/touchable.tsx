import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It shows that it is pressed, or disabled. */
export function Touchable({ onPress, style, role = 'button', ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
