import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import useText from '../../i18n/useText';
import {
  colors, fonts, sizes, space, type,
} from '../../themes/theme';
import FieldFrame from './FieldFrame';
import Icon from '../display/Icon';

const Chevron = () => <Icon name="chevron-down" tone="muted" />;

/**
 * The platform's picker. `options` are `{ label, value }` with text values. A `placeholder` adds an
 * empty first choice, whose value is null.
 */
const SelectField = ({
  label, value, options, onChange, placeholder, error, hint, style,
}) => {
  const { t } = useText();
  const items = placeholder ? [{ label: placeholder, value: '' }, ...options] : options;
  const choose = (next) => {
    if (next !== (value ?? '')) onChange(next || null);
  };
  const picker = useRef(null);
  const wrapperProps = {
    accessible: true,
    accessibilityLabel: label,
    accessibilityRole: 'combobox',
    accessibilityValue: { text: items.find((item) => item.value === (value ?? ''))?.label },
    // On Android the wrapper is a plain view over an invisible picker, so TalkBack has nothing to press.
    ...(Platform.OS === 'android' && {
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => picker.current.focus(),
    }),
  };
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={styles.fill}>
        <PickerSelect
          items={items}
          value={value ?? ''}
          onValueChange={choose}
          placeholder={{}}
          doneText={t('common.done')}
          Icon={Chevron}
          useNativeAndroidPickerStyle={false}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: label, ref: picker }}
          touchableWrapperProps={wrapperProps}
          style={pickerStyles}
        />
      </View>
    </FieldFrame>
  );
};

const input = {
  minHeight: sizes.field - 2,
  paddingLeft: space.md,
  paddingRight: space.xl + space.md,
  fontFamily: fonts.regular,
  fontSize: type.body.fontSize,
  color: colors.text,
};
const pickerStyles = StyleSheet.create({
  inputAndroid: input,
  inputIOS: input,
  inputWeb: {
    ...input, borderWidth: 0, borderRadius: sizes.radius, backgroundColor: colors.surface,
  },
  iconContainer: {
    top: 0, bottom: 0, right: space.sm, justifyContent: 'center', pointerEvents: 'none',
  },
});
const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default SelectField;
