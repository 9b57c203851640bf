import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import StatusMark from '../../components/display/StatusMark';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';

/** One of `countChoices` on a line: its mark, its name over a `detail`, and its number. */
const Count = ({
  choice: {
    label, count, tone, selected, onPress,
  }, detail, style,
}) => {
  const { number } = useText();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label}: ${joined(number(count), detail)}`}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.line, style, (pressed || hovered || selected) && styles.lit, selected && styles.selected,
      ]}
    >
      {tone && <View><StatusMark tone={tone} size={14} /></View>}
      <View style={styles.words}>
        <AppText variant="small">{label}</AppText>
        {detail ? <AppText variant="label" tone="muted">{detail}</AppText> : null}
      </View>
      <AppText variant="strong">{number(count)}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: sizes.radius,
  },
  lit: { backgroundColor: colors.surface },
  selected: { borderColor: colors.text },
  words: { flexGrow: 1, flexShrink: 1 },
});

export default Count;
