import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/layout/EmptyState';
import FarmBadge from '../../components/farm/FarmBadge';
import Page from '../../components/layout/Page';
import SiteLoading from '../../components/farm/SiteLoading';
import useText from '../../i18n/useText';
import useOpenSite from '../../redux/useOpenSite';
import { space } from '../../themes/theme';
import { DeleteSheet } from '../farms/bulkSheets';
import FarmFacts from './FarmFacts';
import FarmMap from './FarmMap';
import Findings from './Findings';

const FarmDetailsScreen = ({ navigation, route: { params: { siteId, farmId } } }) => {
  const { t } = useText();
  const openSite = useOpenSite(siteId);
  const { site, survey, contents } = openSite;
  const [deleting, setDeleting] = useState(false);
  const farm = survey?.get(farmId);
  const findings = farm && survey.findingsOf(farmId);

  return (
    <Page
      title={t('details.title')}
      action={farm && { label: t('common.edit'), onPress: () => navigation.navigate('FarmForm', { siteId, farmId }) }}
    >
      {!survey && <SiteLoading {...openSite} />}
      {survey && !farm && !deleting && <EmptyState icon="map-marker-remove-outline" title={t('details.gone')} />}
      {farm && (
        <>
          <View style={styles.heading}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.name}>{farm.farmerName}</AppText>
            <FarmBadge findings={findings} style={styles.name} />
          </View>
          <FarmMap contents={contents} farmId={farmId} />
          <Findings farm={farm} findings={findings} />
          <FarmFacts farm={farm} site={site} />
          <AppText variant="small" tone="muted">{t('common.scopeOfChecks')}</AppText>
          <Button kind="secondary" icon="delete-outline" label={t('details.delete')} onPress={() => setDeleting(true)} />
        </>
      )}
      {deleting && (
        <DeleteSheet
          siteId={siteId}
          farms={[{ id: farmId }]}
          onDone={() => {
            setDeleting(false);
            navigation.goBack();
          }}
          onClose={() => setDeleting(false)}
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
