import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import useSteps from '../../components/hooks/useSteps';
import MapView from '../../components/map/MapView';
import { regionAround, shapeOf } from '../../components/map/plotShapes';
import SwitchRow from '../../components/controls/SwitchRow';
import useText from '../../i18n/useText';
import { hasFinding } from '../../plots/checks/catalogue';
import { isMapped } from '../../plots/farm/fields';
import { isStored } from '../../plots/formats/import/previewImport';
import { distanceM } from '../../plots/geometry/distance';
import { eachInSteps } from '../../plots/steps';
import { sizes, space } from '../../themes/theme';

function* drawRows(rows) {
  const [plots, near, far] = [[], [], []];
  yield* eachInSteps(rows, (row) => {
    if (!isStored(row) || !isMapped(row.farm)) return;
    plots.push(shapeOf(row.farm, row.validation));
    (hasFinding(row, 'far-from-site') ? far : near).push(row.farm);
  });
  // One stray plot would shrink all the others to a speck; its row tells of it.
  return { plots, region: regionAround(near) ?? regionAround(far) };
}

/** Where a file's plots lie, in words and on the map, so that swapped axes are noticed in time. */
const FilePlace = ({ preview: { rows, centre }, choices, onChoose }) => {
  const { t, number } = useText();
  const drawing = useSteps(useMemo(() => () => drawRows(rows), [rows]), { quiet: true });
  const { region, plots } = drawing.result ?? {};
  const inWords = () => {
    const [longitude, latitude] = centre;
    const kilometres = distanceM(region.slice(0, 2), region.slice(2)) / 1000;
    return t('import.place.words', {
      latitude: t(`import.place.${latitude < 0 ? 'south' : 'north'}`, { degrees: number(Math.abs(latitude), 2) }),
      longitude: t(`import.place.${longitude < 0 ? 'west' : 'east'}`, { degrees: number(Math.abs(longitude), 2) }),
      kilometres: number(kilometres, kilometres < 10 ? 1 : 0),
    });
  };
  const placed = Boolean(centre && region);
  return (
    <View style={styles.frame}>
      {placed && <AppText variant="small">{inWords()}</AppText>}
      {placed && <MapView region={region} plots={plots} interactive={false} label={t('import.place.map')} style={styles.map} />}
      <SwitchRow label={t('common.swapAxes')} value={Boolean(choices.swapAxes)} onChange={(swapAxes) => onChoose({ swapAxes })} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  map: { height: 150, borderRadius: sizes.radius },
});

export default FilePlace;
