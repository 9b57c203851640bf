import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import SyncChip from '../../components/backup/SyncChip';
import FloatingButton, { FLOATING_CLEARANCE } from '../../components/controls/FloatingButton';
import IconButton from '../../components/controls/IconButton';
import SearchBar from '../../components/fields/SearchBar';
import Column from '../../components/layout/Column';
import Header from '../../components/layout/Header';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import MenuSheet from '../../components/sheets/MenuSheet';
import useText from '../../i18n/useText';
import MendOffers from '../mend/MendOffers';
import FarmRow from './FarmRow';
import KindMend from './KindMend';
import { SORTS } from './listFarms';
import {
  countOf, ListNotices, NoRows, selectedOf, sortName,
} from './listParts';
import SelectionBar from './SelectionBar';
import SiteOverview from './SiteOverview';

const NO_ROWS = [];

/** A site's farms on a phone. */
const FarmList = ({
  openSite, list, selection, actions, onOpenDetails,
}) => {
  const { t } = useText();
  const { site, survey, farmCount } = openSite;
  const {
    listing, query, filters, sort,
  } = list;
  const [sorting, setSorting] = useState(false);
  const rows = useRef(null);
  useEffect(() => {
    rows.current.scrollToOffset({ offset: 0, animated: false });
  }, [listing?.criteria]);

  const bar = selection.farms
    ? {
      title: selectedOf(t, selection),
      leading: <IconButton icon="close" label={t('selection.end')} onPress={selection.end} />,
    }
    : { title: site.name, trailing: <SyncChip /> };
  const tickAll = selection.holdsAllShown
    ? { label: t('selection.untickAll'), onPress: selection.untickShown }
    : { label: t('selection.all'), onPress: selection.tickShown };
  const sorts = SORTS.map((by) => ({
    label: sortName(t, by),
    value: by === sort.by && t(sort.descending ? 'farms.descending' : 'farms.ascending'),
    onPress: () => list.sortBy(by),
  }));

  const links = [actions.import, actions.export, actions.map];
  const header = (
    <Column>
      <ListNotices openSite={openSite} list={list} />
      {listing?.table.rows.length > 0 && (
        <>
          <SiteOverview list={list} links={selection.farms ? [] : links}>
            {!query && <MendOffers siteId={site.id} />}
            {!selection.farms && <KindMend siteId={site.id} listing={listing} kind="secondary" icon="check-all" />}
          </SiteOverview>
          <ListHeading
            title={countOf(t, listing)}
            actions={selection.farms ? [tickAll] : [
              { label: t('farms.sort'), onPress: () => setSorting(true) },
              { label: t('selection.start'), onPress: () => selection.set([]) },
            ]}
          />
        </>
      )}
    </Column>
  );

  return (
    <>
      <Header sky {...bar}>
        <SearchBar label={t('farms.search')} value={query} onChangeText={list.search}>
          <IconButton boxed {...actions.filter} />
          <IconButton boxed {...actions.menu} />
        </SearchBar>
      </Header>
      <LongList
        ref={rows}
        data={listing?.rows ?? NO_ROWS}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FarmRow
            farm={item.farm}
            findings={item.findings}
            selected={selection.ids?.has(item.id)}
            onPress={selection.farms ? selection.toggle : onOpenDetails}
            onLongPress={selection.toggle}
          />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoRows openSite={openSite} list={list} actions={actions} />}
      />
      {selection.farms && (
        <SelectionBar siteId={site.id} selection={selection} code={filters.status} onDone={selection.end} />
      )}
      {survey && farmCount > 0 && !selection.farms && <FloatingButton {...actions.add} />}
      <MenuSheet visible={sorting} title={t('farms.sortBy')} items={sorts} onClose={() => setSorting(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_CLEARANCE },
});

export default FarmList;
