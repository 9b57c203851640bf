import { StyleSheet, View } from 'react-native';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import AppText from './AppText';
import StatusMark from './StatusMark';
import Touchable from '../controls/Touchable';

/** Counts (`{ key, tone, count, label }`) side by side; tapping one selects it, and again clears it. */
const Figures = ({ figures, selected, onSelect }) => {
  const { number } = useText();
  return (
    <View style={styles.row}>
      {figures.map(({
        key, tone, count, label,
      }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-label={`${label}: ${number(count)}`}
          aria-checked={key === selected}
          onPress={() => onSelect(key === selected ? null : key)}
          style={({ pressed }) => [styles.figure, (pressed || key === selected) && styles.selected]}
        >
          <View style={styles.count}>
            <StatusMark tone={tone} size={16} />
            <AppText variant="title">{number(count)}</AppText>
          </View>
          <AppText variant="label" tone="muted" center>{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.xs,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default Figures;
