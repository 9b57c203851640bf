import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import AppText from '../display/AppText';
import Chip from './Chip';

/** Chips under a label, each `{ key, label, selected, onPress }`. `children` follow them in the group. */
export const Chips = ({
  label, hint, chips, children,
}) => (
  <View role="group" aria-label={label} style={styles.group}>
    <AppText variant="heading">{label}</AppText>
    {hint && <AppText variant="small" tone="muted">{hint}</AppText>}
    <View style={styles.chips}>
      {chips.map(({ key, ...chip }) => <Chip key={key} {...chip} />)}
    </View>
    {children}
  </View>
);

/** One choice of `options` (`{ label, value }`). With `optional`, tapping the chosen one clears it. */
const ChipGroup = ({
  label, options, value, onChange, optional = false,
}) => (
  <Chips
    label={label}
    chips={options.map((option) => ({
      key: option.value,
      label: option.label,
      selected: option.value === value,
      onPress: () => onChange(optional && option.value === value ? null : option.value),
    }))}
  />
);

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default ChipGroup;
