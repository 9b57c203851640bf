import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { freshTap, onTap, REACH } from './doubleTap';

/** Covers the place of a tap for a moment, so that maps and fields miss a second one too. One to a window. */
const TapShield = () => {
  const tap = useSyncExternalStore(onTap, freshTap);
  if (!tap) return null;
  const place = { left: tap.x - REACH, top: tap.y - REACH };
  return <View aria-hidden collapsable={false} style={[styles.shield, place]} />;
};

const styles = StyleSheet.create({
  shield: {
    position: 'absolute', width: 2 * REACH, height: 2 * REACH, zIndex: 2,
  },
});

export default TapShield;
