import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import SearchField from '../../components/fields/SearchField';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { STATUSES } from '../../plots/lots/coverage';
import { searchLot, searchablesOf } from '../../plots/lots/searchLot';
import { colors, space } from '../../themes/theme';
import LineSheet from './LineSheet';
import LotOverview from './LotOverview';
import { LineRow, PlotRow } from './LotRows';
import { statusName } from './lotWords';
import SendLot from './SendLot';
import { useCoverage, useStage } from './useCoverage';
import { useLots } from './useLots';

const MOST_MISSING_SHOWN = 30;

const keyOf = ({ line, farm, sent }) => line?.key ?? (farm ?? sent).id;

const useSearch = (query, { coverage, sentPlots, index }) => {
  const isAsked = Boolean(coverage) && query.trim() !== '';
  const searchables = useMemo(() => (
    isAsked && searchablesOf(coverage, sentPlots ?? [], index)
  ), [isAsked, coverage, sentPlots, index]);
  const { last } = useStage(useMemo(() => (
    searchables && (() => searchLot(searchables, query, index))
  ), [searchables, query, index]));
  return isAsked ? last : null;
};

const LotDetails = ({ lot, navigation }) => {
  const { t, number } = useText();
  const standing = useCoverage(lot);
  const [filter, setFilter] = useState(null);
  const [query, setQuery] = useState('');
  const [openKey, setOpenKey] = useState(null);
  const listRef = useRef(null);
  const listTop = useRef(0);
  const found = useSearch(query, standing);
  const { coverage } = standing;
  const opened = coverage?.lines.find(({ key }) => key === openKey);

  const listed = useMemo(() => STATUSES.filter((status) => !filter || status === filter)
    .flatMap((status) => coverage?.lines.filter((line) => line.status === status) ?? [])
    .map((line) => ({ line })), [coverage, filter]);
  const warned = useMemo(() => standing.warned.map((farm) => ({ farm })), [standing.warned]);
  const items = found?.items ?? { changed: standing.changes, warned }[filter] ?? listed;
  let title = t(`lots.lists.${found ? 'found' : filter ?? 'all'}`);
  if (!found && STATUSES.includes(filter)) title = statusName(t, filter, lot.commodity);

  const show = (next) => {
    setFilter(next);
    if (next) listRef.current.scrollToOffset({ offset: listTop.current });
  };
  const showOverview = () => {
    setQuery('');
    setFilter(null);
    listRef.current?.scrollToOffset({ offset: 0 });
  };
  // A farm's details can step through the other plots of its site that are on show.
  const openFarm = ({ id, siteId }) => navigation.push('FarmDetails', {
    siteId, farmId: id, order: items.filter(({ farm }) => farm?.siteId === siteId).map(({ farm }) => farm.id),
  });
  const header = (
    <Column>
      {!found && (
        <View
          style={styles.overview}
          onLayout={({ nativeEvent }) => {
            listTop.current = nativeEvent.layout.height;
          }}
        >
          <LotOverview lot={lot} standing={standing} filter={filter} onFilter={show} />
        </View>
      )}
      {found?.missing.length > 0 && (
        <Notice
          tone="warning"
          style={styles.notice}
          title={t('lots.notInLot', { count: found.missing.length })}
          message={found.missing.slice(0, MOST_MISSING_SHOWN).join(', ')}
        />
      )}
      {coverage && (
        <ListHeading
          title={`${title} (${number(items.length)})`}
          actions={filter && !found ? [{ label: t('lots.show.all'), onPress: () => show(null) }] : []}
        />
      )}
    </Column>
  );

  return (
    <Page
      title={lot.name}
      action={{ label: t('common.edit'), onPress: () => navigation.navigate('LotForm', { lotId: lot.id }) }}
      scroll={false}
      footer={<SendLot lot={lot} standing={standing} onKept={showOverview} />}
    >
      <Column style={styles.searchBar}>
        <SearchField label={t('lots.searchLot')} value={query} onChangeText={setQuery} style={styles.search} />
      </Column>
      <LongList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => (item.line
          ? <LineRow line={item.line} commodity={lot.commodity} onOpen={setOpenKey} />
          : <PlotRow {...item} standing={standing} onPress={() => openFarm(item.farm)} />)}
        ListHeaderComponent={header}
        ListFooterComponent={(
          <Column style={styles.note}><AppText variant="small" tone="muted">{t('lots.notFiled')}</AppText></Column>
        )}
      />
      {opened && <LineSheet lot={lot} line={opened} standing={standing} onClose={() => setOpenKey(null)} />}
    </Page>
  );
};

const LotScreen = ({ navigation, route: { params } }) => {
  const { t, failure } = useText();
  const { last: lots, error } = useLots();
  const lot = lots?.find(({ id }) => id === params.lotId);
  if (lot) return <LotDetails key={lot.id} lot={lot} navigation={navigation} />;
  return (
    <Page title={t('lots.title')}>
      {error && <Notice tone="error" message={failure(error)} />}
      {lots && <EmptyState icon="package-variant-closed-remove" title={t('storage.lot-missing')} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  search: { borderWidth: 1, borderColor: colors.outline },
  overview: { padding: space.lg, paddingTop: space.md, gap: space.md },
  notice: { marginHorizontal: space.lg, marginTop: space.sm },
  note: { padding: space.lg },
});

export default LotScreen;
