import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';

/** Steps through `ids` from `farmId`. */
const Pager = ({ ids, farmId, onStep }) => {
  const { t } = useText();
  const index = ids.indexOf(farmId);
  const step = (name, id) => (
    <Button kind="secondary" compact repeats label={t(`details.${name}`)} disabled={!id} onPress={() => onStep(id)} style={styles.button} />
  );
  return (
    <View style={styles.row}>
      {step('previous', ids[index - 1])}
      <AppText variant="small" tone="muted" center aria-live="polite" style={styles.place}>
        {t('details.place', { place: index + 1, total: ids.length })}
      </AppText>
      {step('next', ids[index + 1])}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  button: { flexGrow: 3 },
  place: { flexGrow: 2, flexShrink: 1 },
});

export default Pager;
