import {
  ScrollView, StyleSheet, useWindowDimensions, View,
} from 'react-native';
import Page from '../../components/layout/Page';
import { space } from '../../themes/theme';

/** A map with its `tools` beneath it, or beside it on a wide screen, where height is scarce. */
const CapturePage = ({ tools, children, ...page }) => {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <Page {...page} scroll={false} footer={!isWide && tools}>
      <View style={styles.row}>
        <View style={styles.map}>{children}</View>
        {isWide && <ScrollView style={styles.side} contentContainerStyle={styles.tools}>{tools}</ScrollView>}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  map: { flex: 1 },
  side: { flexGrow: 0, width: 320 },
  tools: { padding: space.md, paddingTop: space.xs, gap: space.sm },
});

export default CapturePage;
