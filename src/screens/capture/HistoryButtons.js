import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';

const SCALE_BAR_HEIGHT = 34;
export const HISTORY_HEIGHT = SCALE_BAR_HEIGHT + sizes.target;

/** Undo, Redo and Edit corners, over the map. They rest while a walk adds corners by itself. */
const HistoryButtons = ({ editor }) => {
  const { t } = useText();
  const { sketch, recording } = editor;
  const button = (icon, name, isPossible, onPress) => (
    <IconButton boxed repeats={name !== 'editCorners'} icon={icon} label={t(`boundary.${name}`)} disabled={recording || !isPossible} onPress={onPress} style={styles.button} />
  );
  return (
    <View style={styles.row}>
      {button('undo', 'undo', sketch.past.length > 0, editor.undo)}
      {button('redo', 'redo', sketch.future.length > 0, editor.redo)}
      {button('vector-polyline-edit', 'editCorners', sketch.corners.length > 0, () => editor.select(sketch.corners.length - 1))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute', left: space.sm, bottom: SCALE_BAR_HEIGHT, flexDirection: 'row', gap: 6,
  },
  button: { borderWidth: 1, borderColor: colors.outline },
});

export default HistoryButtons;
