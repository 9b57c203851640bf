import { StyleSheet } from 'react-native';
import { sizes, space } from '../../themes/theme';
import Button from './Button';
import Column from '../layout/Column';

/** The room that a list leaves at its foot, so that its last row clears the button. */
export const FLOATING_CLEARANCE = sizes.button + 2 * space.lg;

const FloatingButton = ({ label, onPress }) => (
  <Column style={styles.anchor} pointerEvents="box-none">
    <Button icon="plus" label={label} onPress={onPress} style={styles.button} />
  </Column>
);

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: 0, alignItems: 'flex-end' },
  button: {
    margin: space.lg, boxShadow: '0 2px 6px rgba(0, 58, 96, 0.3)',
  },
});

export default FloatingButton;
