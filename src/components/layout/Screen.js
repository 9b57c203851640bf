import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../themes/theme';

/** Keeps content clear of the keyboard, the home bar and side notches; the header takes the top inset. */
const Screen = ({ children }) => {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { marginBottom: bottom, marginLeft: left, marginRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
});

export default Screen;
