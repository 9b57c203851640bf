import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import SearchField from './SearchField';

/** The second line of a sky-blue header: a search field, then square buttons. */
const SearchBar = ({ children, ...field }) => (
  <View style={styles.bar}>
    <SearchField {...field} style={styles.field} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md,
  },
  field: { flex: 1 },
});

export default SearchBar;
