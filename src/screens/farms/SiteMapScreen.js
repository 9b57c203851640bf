import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../components/layout/Column';
import MapView from '../../components/map/MapView';
import { regionAround, shapeOf } from '../../components/map/plotShapes';
import Page from '../../components/layout/Page';
import SiteLoading from '../../components/farm/SiteLoading';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { eachInSteps } from '../../plots/steps';
import useOpenSite from '../../redux/useOpenSite';
import { colors, space } from '../../themes/theme';
import FarmRow from './FarmRow';
import { filterFarms, NO_FILTERS } from './filterFarms';
import { ValidationFigures } from './Readiness';

function* drawSite(survey, validation) {
  const farms = yield* filterFarms(survey, '', { ...NO_FILTERS, validation });
  const plots = [];
  const near = [];
  yield* eachInSteps(farms, (farm) => {
    plots.push(shapeOf(farm, survey.validationOf(farm.id)));
    if (!survey.isFar(farm)) near.push(farm);
  });
  // One stray plot would shrink all the others to a speck.
  return { plots, region: regionAround(near) ?? regionAround(farms) };
}

const SiteMapScreen = ({ navigation, route: { params: { siteId } } }) => {
  const { t } = useText();
  const openSite = useOpenSite(siteId);
  const { site, survey, contents } = openSite;
  const [validation, setValidation] = useState(null);
  const [farmId, setFarmId] = useState(null);
  const drawing = useSteps(useMemo(
    () => contents && (() => drawSite(contents.survey, validation)),
    [contents, validation],
  ));
  const readiness = useMemo(() => contents?.survey.readiness(), [contents]);
  const farm = survey?.get(farmId);

  return (
    <Page title={site?.name} scroll={false}>
      <SiteLoading {...openSite} error={openSite.error ?? drawing.error} />
      {survey && (
        <View style={styles.legend}>
          <Column>
            <ValidationFigures readiness={readiness} selected={validation} onSelect={setValidation} />
          </Column>
        </View>
      )}
      <MapView
        label={t('farms.mapLabel')}
        region={drawing.result?.region}
        plots={drawing.result?.plots}
        polygon={farm?.polygon}
        onPlotPress={setFarmId}
        onPress={() => setFarmId(null)}
        style={styles.map}
      />
      {farm && (
        <FarmRow
          farm={farm}
          findings={survey.findingsOf(farmId)}
          onPress={() => navigation.navigate('FarmDetails', { siteId, farmId })}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  legend: { padding: space.sm, backgroundColor: colors.card },
  map: { flex: 1 },
});

export default SiteMapScreen;
