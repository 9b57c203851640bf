import { StyleSheet, View } from 'react-native';
import { sizes } from '../../themes/theme';

/** Fills a phone's width and stays a readable width on a desk. */
const Column = ({ style, ...props }) => <View style={[styles.column, style]} {...props} />;

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
});

export default Column;
