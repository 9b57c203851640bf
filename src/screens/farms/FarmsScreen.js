import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import FloatingButton, { FLOATING_CLEARANCE } from '../../components/controls/FloatingButton';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Page from '../../components/layout/Page';
import Screen from '../../components/layout/Screen';
import SiteLoading from '../../components/farm/SiteLoading';
import StorageProblems from '../../components/backup/StorageProblems';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import useOpenSite from '../../redux/useOpenSite';
import { space } from '../../themes/theme';
import DraftBanner from '../farmForm/DraftBanner';
import FarmRow from './FarmRow';
import FarmsHeader from './FarmsHeader';
import { filterFarms, NO_FILTERS } from './filterFarms';
import FilterSheet from './FilterSheet';
import SelectionBar from './SelectionBar';
import SiteOverview from './SiteOverview';
import useSelection from './useSelection';

const FarmsScreen = ({ navigation, route: { params: { siteId } } }) => {
  const { t } = useText();
  const openSite = useOpenSite(siteId);
  const { site, survey, contents } = openSite;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [filtersOpen, setFiltersOpen] = useState(false);
  const selection = useSelection(navigation);

  const listing = useSteps(useMemo(
    () => contents && (() => filterFarms(contents.survey, query, filters)),
    [contents, query, filters],
  ));
  const readiness = useMemo(() => contents?.survey.readiness(), [contents]);
  const shown = (survey && listing.result) ?? [];
  const selected = useMemo(
    () => selection.ids && [...selection.ids].map((id) => contents?.survey.get(id)).filter(Boolean),
    [contents, selection.ids],
  );
  const openFarm = useCallback(({ id }) => navigation.navigate('FarmDetails', { siteId, farmId: id }), [navigation, siteId]);

  if (!site) return <Page title={t('sites.title')}><EmptyState icon="home-remove-outline" title={t('sites.gone')} /></Page>;

  const addFarm = () => navigation.navigate('FarmForm', { siteId });
  const changeFilters = (changes) => setFilters((last) => ({ ...last, ...changes }));
  const showAll = () => {
    setQuery('');
    setFilters(NO_FILTERS);
  };
  const hasFarms = survey?.size > 0;

  const header = (
    <Column>
      <StorageProblems siteId={siteId} style={styles.notice} />
      <DraftBanner siteId={siteId} style={styles.notice} />
      <SiteLoading {...openSite} />
      {hasFarms && (
        <>
          <SiteOverview
            siteId={siteId}
            selecting={Boolean(selected)}
            readiness={readiness}
            filters={filters}
            onFilter={changeFilters}
          />
          <ListHeading
            title={shown.length === survey.size || !listing.result
              ? t('farms.count', { count: survey.size })
              : t('farms.shownOf', { shown: shown.length, count: survey.size })}
            actions={[selected
              ? { label: t('selection.all'), onPress: () => selection.select(shown) }
              : { label: t('selection.start'), onPress: () => selection.select([]) }]}
          />
        </>
      )}
    </Column>
  );
  // A site whose farms could not be read is not empty.
  const isEmpty = openSite.farmCount === 0;
  const empty = hasFarms ? (
    <EmptyState icon="magnify" title={t('farms.noMatch')}>
      <Button kind="secondary" label={t('farms.showAll')} onPress={showAll} />
    </EmptyState>
  ) : isEmpty && (
    <EmptyState icon="sprout-outline" title={t('farms.empty')} message={t('farms.emptyHint')}>
      <Button icon="plus" label={t('farms.add')} onPress={addFarm} />
      <Button kind="secondary" icon="tray-arrow-down" label={t('farms.import')} onPress={() => navigation.navigate('Import', { siteId })} />
    </EmptyState>
  );

  return (
    <Screen>
      <FarmsHeader
        site={site}
        query={query}
        onQuery={setQuery}
        filtered={Object.values(filters).some(Boolean)}
        onOpenFilters={() => setFiltersOpen(true)}
        selectedCount={selected?.length}
        onEndSelection={selection.end}
      />
      <LongList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => survey.get(item.id) && (
          <FarmRow
            farm={item}
            findings={survey.findingsOf(item.id)}
            selected={selection.ids?.has(item.id)}
            onPress={selected ? selection.toggle : openFarm}
            onLongPress={selection.toggle}
          />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={(survey && !listing.busy && openSite.progress === null && empty) || null}
      />
      {selected && <SelectionBar siteId={siteId} farms={selected} onDone={selection.end} />}
      {survey && !isEmpty && !selected && <FloatingButton label={t('farms.add')} onPress={addFarm} />}
      <FilterSheet
        visible={filtersOpen}
        filters={filters}
        shownCount={shown.length}
        onFilter={changeFilters}
        onClose={() => setFiltersOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_CLEARANCE },
  notice: { margin: space.lg, marginBottom: 0 },
});

export default FarmsScreen;
