import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../themes/theme';
import Button from '../controls/Button';
import Column from './Column';
import Header from './Header';
import Screen from './Screen';

/**
 * The frame of a form or details screen. `action` is `{ label, onPress }`, shown at the top right;
 * `footer` stays at the foot. With `scroll={false}` the children fill the space, unpadded.
 */
const Page = ({
  title, action, onBack, footer, scroll = true, scrollRef, children,
}) => (
  <Screen>
    <Header title={title} onBack={onBack} trailing={action && <Button kind="text" {...action} />} />
    {scroll ? (
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.fill}>
        <Column style={styles.body}>{children}</Column>
      </ScrollView>
    ) : <View style={styles.fill}>{children}</View>}
    {footer && (
      <View style={styles.footerRule}>
        <Column style={styles.footer}>{footer}</Column>
      </View>
    )}
  </Screen>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footerRule: { borderTopWidth: 1, borderColor: colors.divider },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});

export default Page;
