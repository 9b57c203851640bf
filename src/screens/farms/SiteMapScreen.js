import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SiteLoading from '../../components/farm/SiteLoading';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import useOpenSite from '../../redux/useOpenSite';
import { colors, space } from '../../themes/theme';
import FarmRow from './FarmRow';
import ListingMap from './ListingMap';
import { ValidationFigures } from './SiteOverview';
import useListing from './useListing';

const SiteMapScreen = ({ navigation, route: { params: { siteId } } }) => {
  const openSite = useOpenSite(siteId);
  const list = useListing(openSite.contents);
  const { listing } = list;
  const [tappedId, setTappedId] = useState(null);
  const row = listing?.rows[listing.indexOf.get(tappedId)];

  return (
    <Page title={openSite.site?.name} scroll={false}>
      <SiteLoading {...openSite} error={openSite.error ?? list.error} />
      {listing && (
        <View style={styles.legend}>
          <Column><ValidationFigures list={list} /></Column>
        </View>
      )}
      <ListingMap
        contents={openSite.contents}
        listing={listing}
        farmId={row?.id}
        onPlotPress={setTappedId}
        onPress={() => setTappedId(null)}
        style={styles.map}
      />
      {row && (
        <FarmRow
          farm={row.farm}
          findings={row.findings}
          onPress={() => navigation.navigate('FarmDetails', { siteId, farmId: row.id })}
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
