import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Column from '../../components/layout/Column';
import MapView from '../../components/map/MapView';
import { space } from '../../themes/theme';

/** A MapView with its children laid over the top, so that a new message never shifts it under a finger. */
const CaptureMap = ({ children, ...map }) => {
  const [coveredTop, setCoveredTop] = useState(0);
  return (
    <>
      <MapView {...map} coveredTop={coveredTop} style={styles.map} />
      <View style={styles.layer} onLayout={({ nativeEvent }) => setCoveredTop(nativeEvent.layout.height)}>
        <Column style={styles.column}>
          <ScrollView contentContainerStyle={styles.stack} bounces={false}>{children}</ScrollView>
        </Column>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  layer: {
    position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '60%', padding: space.xs, pointerEvents: 'box-none',
  },
  column: { flexShrink: 1 },
  stack: { gap: space.xs },
});

export default CaptureMap;
