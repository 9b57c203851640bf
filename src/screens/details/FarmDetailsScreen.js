import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/layout/EmptyState';
import FarmBadge from '../../components/farm/FarmBadge';
import KeptValues from '../../components/backup/KeptValues';
import Page from '../../components/layout/Page';
import SiteLoading from '../../components/farm/SiteLoading';
import useText from '../../i18n/useText';
import useOpenSite from '../../redux/useOpenSite';
import { space } from '../../themes/theme';
import { farmerOf } from '../farmForm/formValues';
import UnsavedNotice from '../farmForm/UnsavedNotice';
import { DeleteSheet } from '../farms/bulkSheets';
import { FarmLots } from '../lots/FarmLots';
import { HoldSheet } from '../mend/decisionSheets';
import FarmFacts from './FarmFacts';
import FarmMap from './FarmMap';
import Findings from './Findings';
import Pager from './Pager';

/** `order` holds the ids that the list showed, if any. It stays as it was while its farms are mended. */
const FarmDetailsScreen = ({ navigation, route: { params: { siteId, farmId, order } } }) => {
  const { t } = useText();
  const openSite = useOpenSite(siteId);
  const { site, survey, contents } = openSite;
  const scrollRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const farm = survey?.get(farmId);
  const findings = farm && survey.findingsOf(farmId);
  const farms = useMemo(() => [farm ?? { id: farmId }], [farm, farmId]);
  const queue = useMemo(
    () => (contents && order?.filter((id) => id === farmId || contents.survey.get(id))) ?? [],
    [contents, order, farmId],
  );

  const show = (params) => {
    navigation.setParams(params);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };
  // The merged farm takes this one's place in the queue.
  const showMerged = (keptId) => show({
    farmId: keptId, order: order?.filter((id) => id !== keptId).map((id) => (id === farmId ? keptId : id)),
  });

  return (
    <Page
      title={t('details.title')}
      action={farm && { label: t('common.edit'), onPress: () => navigation.navigate('FarmForm', { siteId, farmId }) }}
      scrollRef={scrollRef}
      footer={queue.length > 1 && <Pager ids={queue} farmId={farmId} onStep={(id) => show({ farmId: id })} />}
    >
      {!survey && <SiteLoading {...openSite} />}
      {survey && !farm && sheet !== 'delete' && <EmptyState icon="map-marker-remove-outline" title={t('details.gone')} />}
      {farm && (
        <>
          <View style={styles.heading}>
            <View style={styles.name}>
              <AppText role="heading" aria-level={2} variant="title">{farm.farmerName}</AppText>
              {farm.plotId && <AppText variant="small" tone="muted">{t('details.plotNamed', { plotId: farm.plotId })}</AppText>}
            </View>
            <FarmBadge findings={findings} style={styles.name} />
          </View>
          <FarmMap contents={contents} farmId={farmId} />
          <UnsavedNotice farm={farm} />
          <KeptValues record={farm} />
          <Findings
            key={farmId}
            farm={farm}
            findings={findings}
            onOpenFarm={(id) => navigation.push('FarmDetails', { siteId, farmId: id })}
            onMerged={showMerged}
          />
          <FarmFacts farm={farm} site={site} />
          <FarmLots farm={farm} />
          <AppText variant="small" tone="muted">{t('common.scopeOfChecks')}</AppText>
          <Button kind="secondary" icon="plus" label={t('farmForm.anotherPlot')} onPress={() => navigation.navigate('FarmForm', { siteId, values: farmerOf(farm) })} />
          {!farm.heldBack && <Button kind="secondary" icon="hand-back-right-outline" label={t('mend.hold.action')} onPress={() => setSheet('hold')} />}
          <Button kind="secondary" icon="delete-outline" label={t('details.delete')} onPress={() => setSheet('delete')} />
        </>
      )}
      {farm && sheet === 'hold' && (
        <HoldSheet
          siteId={siteId}
          farms={farms}
          onDone={() => {
            close();
            show({});
          }}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <DeleteSheet
          siteId={siteId}
          farms={farms}
          onDone={() => {
            close();
            navigation.goBack();
          }}
          onClose={close}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm,
  },
  name: { flexShrink: 1 },
});

export default FarmDetailsScreen;
