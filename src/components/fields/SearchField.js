import { StyleSheet, TextInput, View } from 'react-native';
import useText from '../../i18n/useText';
import {
  colors, fonts, sizes, space, type,
} from '../../themes/theme';
import Icon from '../display/Icon';
import IconButton from '../controls/IconButton';

const SearchField = ({
  label, value, onChangeText, style,
}) => {
  const { t } = useText();
  return (
    <View style={[styles.box, style]}>
      <Icon name="magnify" size={22} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
});

export default SearchField;
