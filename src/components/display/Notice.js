import { StyleSheet, View } from 'react-native';
import { sizes, space, tints } from '../../themes/theme';
import AppText from './AppText';
import Button from '../controls/Button';
import StatusMark from './StatusMark';

/** `tone` is 'info', 'ok', 'warning' or 'error'; `actions` are `{ label, onPress }`. */
const Notice = ({
  tone = 'info', title, message, actions = [], style,
}) => (
  <View style={[styles.notice, { backgroundColor: tints[tone] }, style]}>
    <View style={styles.row}>
      <View style={styles.mark}><StatusMark tone={tone} /></View>
      <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite" style={styles.words}>
        {title ? <AppText variant="heading">{title}</AppText> : null}
        {message ? <AppText variant="small">{message}</AppText> : null}
      </View>
    </View>
    {actions.length > 0 && (
      <View style={styles.actions}>
        {actions.map((action) => <Button key={action.label} kind="secondary" compact style={styles.action} {...action} />)}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: sizes.radius },
  row: { flexDirection: 'row', gap: space.sm },
  mark: { paddingTop: 1 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

export default Notice;
