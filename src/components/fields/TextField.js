import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  colors, fonts, sizes, space, type,
} from '../../themes/theme';
import FieldFrame from './FieldFrame';

/** Takes every TextInput prop; `trailing` sits inside the outline, at the right. */
const TextField = ({
  label, error, hint, trailing, style, onBlur, ...props
}) => {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} focused={focused} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: space.md,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 2 * sizes.target, paddingVertical: space.lg, textAlignVertical: 'top' },
});

export default TextField;
