// eslint-disable-next-line no-restricted-imports -- the one place that wraps it
import { Pressable } from 'react-native';
import { isSecondHalf, noteTap, tapOf } from './doubleTap';

/** Takes a double tap as one press. `repeats` is for a control that is tapped fast, like Undo. */
const Touchable = ({ onPress, repeats = false, ...props }) => {
  const press = (event) => {
    const tap = tapOf(event);
    // A busy phone takes the second touch before it has drawn the shield.
    if (tap && isSecondHalf(tap)) return undefined;
    if (tap && !repeats) noteTap(tap);
    return onPress?.(event);
  };
  return <Pressable {...props} onPress={press} />;
};

export default Touchable;
