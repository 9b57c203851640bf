import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { colors, sizes, space } from '../../themes/theme';

/** The readout and any notices, laid over the top of a map so that the map never changes size. */
const MapOverlay = ({
  figure, detail, badge, children,
}) => (
  <View style={styles.layer}>
    <Column style={styles.column}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.stack} bounces={false}>
        <View style={styles.readout}>
          <View style={styles.line}>
            {figure ? <AppText variant="heading">{figure}</AppText> : null}
            {badge}
          </View>
          {detail ? <AppText variant="small">{detail}</AppText> : null}
        </View>
        {children}
      </ScrollView>
    </Column>
  </View>
);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '60%', padding: space.sm, pointerEvents: 'box-none',
  },
  column: { flexShrink: 1 },
  scroll: { flexGrow: 0 },
  stack: { gap: space.xs },
  readout: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    gap: 2,
    borderWidth: 1,
    borderColor: colors.header,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm,
  },
});

export default MapOverlay;
