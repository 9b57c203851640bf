import {
  KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Column from '../layout/Column';
import IconButton from '../controls/IconButton';
import TapShield from '../controls/TapShield';
import Touchable from '../controls/Touchable';

/** Rises from the bottom over a scrim. With `scroll={false}` it is tall, for a list of its own. */
const Sheet = ({
  visible, title, onClose, scroll = true, children,
}) => {
  const { t } = useText();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
        <Column style={[styles.sheet, !scroll && styles.fill, { paddingBottom: bottom }]}>
          <View style={styles.bar}>
            <AppText role="heading" variant="title" style={styles.fill}>{title}</AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll
            ? <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>{children}</ScrollView>
            : <View style={[styles.body, styles.fill]}>{children}</View>}
        </Column>
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg,
  },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
});

export default Sheet;
