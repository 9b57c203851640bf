import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import useSteps from '../../components/hooks/useSteps';
import { markFarm } from '../../components/map/drawFarm';
import MapView from '../../components/map/MapView';
import { regionAround, shapeOf } from '../../components/map/plotShapes';
import useText from '../../i18n/useText';
import { isMapped } from '../../plots/farm/fields';
import { eachInSteps } from '../../plots/steps';
import { colors, space } from '../../themes/theme';

/** `listed` are some of the `drawn` rows, in the same order. */
function* drawListing(survey, drawn, listed) {
  const [plots, near, far] = [[], [], []];
  let nextListed = 0;
  yield* eachInSteps(drawn, (row) => {
    const { farm, validation } = row;
    const isListed = row === listed[nextListed];
    if (isListed) nextListed += 1;
    plots.push(shapeOf(farm, isListed ? validation : 'faint'));
    if (isListed && isMapped(farm)) (survey.isFar(farm) ? far : near).push(farm);
  });
  const whole = regionAround(near.concat(far));
  yield 1;
  return {
    plots,
    whole,
    // One stray plot would shrink all the others to a speck.
    region: regionAround(near) ?? whole,
    farCount: near.length > 0 ? far.length : 0,
    unmappedCount: listed.length - near.length - far.length,
  };
}

/**
 * A listing's plots, and a line for those that are out of view. `farmId` is marked with its findings. `focus`
 * is a region to look at instead, and `withOthers` draws the rest of the site faintly.
 */
const ListingMap = ({
  contents, listing, farmId, focus, withOthers = false, style, ...map
}) => {
  const { t } = useText();
  const survey = contents?.survey;
  const [showsFar, setShowsFar] = useState(false);
  const listed = listing?.passed;
  const drawn = withOthers ? listing?.table.rows : listed;
  const { result: drawing } = useSteps(useMemo(
    () => survey && listed && (() => drawListing(survey, drawn, listed)),
    [survey, drawn, listed],
  ), { quiet: true });
  const marks = useMemo(() => {
    const farm = contents?.survey.get(farmId);
    return farm && markFarm(contents.survey, farm);
  }, [contents, farmId]);
  const { farCount = 0, unmappedCount = 0 } = (!focus && drawing) || {};
  const note = [
    farCount > 0 && t('farms.farAway', { count: farCount }),
    unmappedCount > 0 && t('farms.notOnMap', { count: unmappedCount }),
  ].filter(Boolean).join(' ');

  return (
    <View style={style}>
      {note !== '' && (
        <View style={styles.note}>
          <AppText variant="small" style={styles.words}>{note}</AppText>
          {farCount > 0 && (
            <Button kind="text" label={t(showsFar ? 'farms.showNear' : 'farms.showFar')} onPress={() => setShowsFar(!showsFar)} />
          )}
        </View>
      )}
      <MapView
        label={t('farms.mapLabel')}
        region={focus ?? drawing?.[showsFar ? 'whole' : 'region']}
        plots={drawing?.plots}
        {...marks}
        {...map}
        style={styles.map}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, backgroundColor: colors.warningTint,
  },
  words: { flex: 1, marginVertical: space.sm, marginRight: space.sm },
  map: { flex: 1 },
});

export default ListingMap;
