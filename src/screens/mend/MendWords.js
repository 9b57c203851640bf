import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import { commodityName, fieldName } from '../../components/fields/choices';
import useCountries from '../../components/fields/useCountries';
import useText from '../../i18n/useText';
import { hasFinding } from '../../plots/checks/catalogue';
import { toHectares } from '../../plots/units';
import { space } from '../../themes/theme';

const NEW_FINDINGS_SHOWN = 3;
// By the number of boundaries.
const MERGES = ['merge', 'mergeWithBoundary', 'mergeBoundaries'];

/** A mend in words: what it does, the values that it drops, the findings that it brings. */
const MendWords = ({ mend }) => {
  const { t, area, message } = useText();
  const { nameOf } = useCountries();
  const {
    kind, before, after, beside, losses = [],
  } = mend;

  const valueText = (field, farm) => {
    const value = field.valueOf(farm);
    if (field.name === 'commodity') return commodityName(t, farm);
    if (value.declaredSize) return area(toHectares(value.declaredSize, value.sizeUnit));
    return value.country ? nameOf(value.country) : (value.unreadSize ?? value.unreadCountry)?.text ?? value;
  };
  const lossText = ({ field, kept, lost }) => t('mend.loss', {
    field: fieldName(t, field), kept: valueText(field, kept), lost: valueText(field, lost),
  });
  const newFindings = after.flatMap((farm) => farm.findings)
    .filter(({ code }) => code !== 'repaired' && !hasFinding(before[0], code))
    .slice(0, NEW_FINDINGS_SHOWN);
  const cautions = new Set([...losses.map(lossText), ...newFindings.map(message)]);
  const plotIds = after.length > 1 && after[0].plotId && after.map(({ plotId }) => plotId).join(', ');

  return (
    <View style={styles.frame}>
      <AppText variant="small">
        {t(`mend.kinds.${kind === 'merge' ? MERGES[before.filter(({ polygon }) => polygon).length] : kind}`, {
          count: after.length, name: before[0].farmerName, other: beside?.farmerName,
        })}
        {plotIds ? ` ${t('mend.newPlotIds', { plotIds })}` : null}
      </AppText>
      {[...cautions].map((caution) => <AppText key={caution} variant="small" tone="warning">{caution}</AppText>)}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});

export default MendWords;
