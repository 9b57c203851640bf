import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import AppText from '../display/AppText';
import Chip from './Chip';

/** One choice of `options` (`{ label, value }`). With `optional`, tapping the chosen one clears it. */
const ChipGroup = ({
  label, options, value, onChange, optional = false,
}) => (
  <View role="group" aria-label={label} style={styles.group}>
    <AppText variant="heading">{label}</AppText>
    <View style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(optional && option.value === value ? null : option.value)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default ChipGroup;
