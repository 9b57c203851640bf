import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, space } from '../../themes/theme';
import AppText from './AppText';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ label, progress, style }) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(progress * 100)}
    style={[styles.frame, style]}
  >
    <AppText variant="small">{label}</AppText>
    <Bar
      progress={progress}
      animated={false}
      width={null}
      height={8}
      borderWidth={0}
      color={colors.text}
      unfilledColor={colors.divider}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: space.sm },
});

export default ProgressBar;
