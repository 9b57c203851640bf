import {
  useCallback, useDeferredValue, useEffect, useLayoutEffect, useRef, useState,
} from 'react';
import useIsDesk from '../../components/farm/useIsDesk';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import Screen from '../../components/layout/Screen';
import MenuSheet from '../../components/sheets/MenuSheet';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import useOpenSite from '../../redux/useOpenSite';
import FarmDesk from './desk/FarmDesk';
import FarmList from './FarmList';
import FilterSheet from './FilterSheet';
import useListing from './useListing';
import useSelection from './useSelection';

/** Calls `onAdded` when an import or the form brings farms, which an old search or filter would hide. */
const useAddedFarms = (navigation, siteId, onAdded) => {
  const records = useRecords();
  useEffect(() => records.subscribe((event) => {
    if (event.type !== 'farms' || event.siteId !== siteId) return;
    const { routes, index } = navigation.getState();
    const isNew = ({ createdAt, updatedAt }) => createdAt === updatedAt;
    if (routes[index].name === 'Import' || (routes[index].name === 'FarmForm' && event.put.some(isNew))) onAdded();
  }), [navigation, onAdded, records, siteId]);
};

/** A site's farms: a list on a phone, and a table beside a map at a desk. */
const FarmsScreen = ({ navigation, route: { params: { siteId } } }) => {
  const { t } = useText();
  // Deferred, so that a resized window draws the other layout in steps.
  const Layout = useDeferredValue(useIsDesk()) ? FarmDesk : FarmList;
  const openSite = useOpenSite(siteId);
  const { site, contents } = openSite;
  const list = useListing(contents);
  const selection = useSelection(navigation, contents, list.listing);
  const [sheet, setSheet] = useState(null);
  useAddedFarms(navigation, siteId, list.reset);

  // Kept out of the callback, so that a new listing does not draw every row again.
  const order = useRef(null);
  useLayoutEffect(() => {
    order.current = list.listing?.ids;
  });
  const openDetails = useCallback(
    ({ id }) => navigation.navigate('FarmDetails', { siteId, farmId: id, order: order.current }),
    [navigation, siteId],
  );

  if (!site) return <Page title={t('sites.title')}><EmptyState icon="home-remove-outline" title={t('sites.gone')} /></Page>;

  const link = (screen, icon, label) => ({
    icon, label: t(label), onPress: () => navigation.navigate(screen, { siteId }),
  });
  const actions = {
    add: link('FarmForm', 'plus', 'farms.add'),
    import: link('Import', 'tray-arrow-down', 'farms.import'),
    export: link('Export', 'export-variant', 'farms.export'),
    map: link('SiteMap', 'map-outline', 'farms.map'),
    filter: {
      icon: list.isFiltered ? 'filter-check' : 'tune-variant',
      tone: list.isFiltered ? 'action' : 'text',
      label: t('farms.filter'),
      onPress: () => setSheet('filter'),
    },
    menu: { icon: 'dots-vertical', label: t('farms.siteMenu'), onPress: () => setSheet('menu') },
  };
  const menu = [
    link('SiteForm', 'pencil-outline', 'siteForm.editTitle'),
    link('Import', 'history', 'import.history'),
    link('Export', 'export-variant', 'export.title'),
  ];

  return (
    <Screen>
      <Layout
        openSite={openSite}
        list={list}
        selection={selection}
        actions={actions}
        onOpenDetails={openDetails}
      />
      <MenuSheet visible={sheet === 'menu'} title={site.name} items={menu} onClose={() => setSheet(null)} />
      {sheet === 'filter' && list.listing && <FilterSheet list={list} onClose={() => setSheet(null)} />}
    </Screen>
  );
};

export default FarmsScreen;
