import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SyncChip from '../../../components/backup/SyncChip';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/display/AppText';
import SearchField from '../../../components/fields/SearchField';
import { regionAround } from '../../../components/map/plotShapes';
import useText from '../../../i18n/useText';
import { colors, space } from '../../../themes/theme';
import MendOffers from '../../mend/MendOffers';
import KindMend from '../KindMend';
import ListingMap from '../ListingMap';
import {
  countOf, ListNotices, NoRows, selectedOf,
} from '../listParts';
import SelectionBar from '../SelectionBar';
import FarmTable from './FarmTable';
import PlotPane from './PlotPane';
import QueueRail, { RAIL_WIDTH } from './QueueRail';
import useCursor from './useCursor';

const SIDE_SHARE = 0.29;
const LEAST_SIDE_WIDTH = 320;

const DeskBar = ({
  site, list, actions, hasFarms,
}) => {
  const { t } = useText();
  const { goBack } = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + 6 }]}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={() => goBack()} />
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>{site.name}</AppText>
      <SearchField label={t('farms.searchOrPaste')} value={list.query} onChangeText={list.search} style={styles.search} />
      <IconButton boxed {...actions.filter} />
      <View style={styles.fill} />
      {hasFarms && [actions.import, actions.export].map((link) => (
        <Button key={link.label} kind="secondary" compact {...link} style={styles.link} />
      ))}
      {hasFarms && <IconButton boxed {...actions.map} />}
      <IconButton boxed {...actions.menu} />
      <SyncChip />
    </View>
  );
};

/** The map follows the ticked farms, unless another is open. */
const DeskMap = ({
  contents, listing, selection, cursor,
}) => {
  const farm = contents.survey.get(cursor.place?.id);
  const followed = !farm || selection.ids?.has(farm.id) ? selection.farms : null;
  const focus = useMemo(() => regionAround(followed ?? (farm ? [farm] : [])), [followed, farm]);
  const highlighted = useMemo(() => [...selection.ids ?? []], [selection.ids]);
  return (
    <ListingMap
      withOthers
      contents={contents}
      listing={listing}
      farmId={farm?.id}
      focus={focus}
      highlighted={highlighted}
      onPlotPress={(id) => (listing.indexOf.has(id) ? cursor.open : cursor.visit)(id)}
      style={styles.map}
    />
  );
};

/** A site's farms at a desk: the counts, the table, and the map over the open plot. */
const FarmDesk = ({
  openSite, list, selection, actions, onOpenDetails,
}) => {
  const { t } = useText();
  const { width } = useWindowDimensions();
  const sideWidth = Math.max(LEAST_SIDE_WIDTH, Math.round(SIDE_SHARE * width));
  const { site, contents } = openSite;
  const { listing } = list;
  const cursor = useCursor(listing, selection);
  const hasFarms = listing?.table.rows.length > 0;
  // The open plot would cover the Undo of a bulk mend.
  const finish = () => {
    selection.end();
    cursor.close();
  };

  return (
    <>
      <DeskBar site={site} list={list} actions={actions} hasFarms={hasFarms} />
      <View style={styles.body}>
        {hasFarms && <QueueRail listing={listing} filters={list.filters} filter={list.filter} />}
        <View style={styles.fill}>
          <ListNotices openSite={openSite} list={list} />
          {hasFarms && (
            <View style={styles.tools}>
              <AppText role="heading" aria-level={2} aria-live="polite" variant="heading">{countOf(t, listing)}</AppText>
              <AppText tone="muted" aria-live="polite" style={styles.fill}>{selection.farms && selectedOf(t, selection)}</AppText>
              {selection.farms ? <Button kind="text" label={t('selection.end')} onPress={selection.end} /> : (
                <>
                  <KindMend siteId={site.id} listing={listing} kind="text" icon="check-all" onDone={finish} />
                  {list.filters.status ? <IconButton tone="action" {...actions.add} /> : <Button kind="text" {...actions.add} />}
                </>
              )}
            </View>
          )}
          {listing?.rows.length > 0 ? (
            <FarmTable
              list={list}
              selection={selection}
              cursor={cursor}
              width={width - RAIL_WIDTH - sideWidth}
              onOpenDetails={onOpenDetails}
            />
          ) : <View style={styles.fill}><NoRows openSite={openSite} list={list} actions={actions} /></View>}
          {selection.farms && (
            <SelectionBar siteId={site.id} selection={selection} code={list.filters.status} onDone={finish} />
          )}
        </View>
        {hasFarms && (
          <View style={[styles.side, { width: sideWidth }]}>
            {!cursor.place && <MendOffers siteId={site.id} style={styles.offers} />}
            <DeskMap contents={contents} listing={listing} selection={selection} cursor={cursor} />
            {cursor.place && (
              <PlotPane openSite={openSite} listing={listing} cursor={cursor} onOpenDetails={onOpenDetails} />
            )}
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xs, paddingBottom: 6, backgroundColor: colors.header,
  },
  title: { maxWidth: '24%', flexShrink: 1, marginRight: space.lg },
  search: { flexGrow: 100, flexBasis: 200, maxWidth: 520 },
  link: { borderColor: colors.surface },
  body: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  tools: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, paddingLeft: space.sm,
  },
  offers: { padding: space.xs },
  side: { borderLeftWidth: 1, borderColor: colors.divider },
  map: { flex: 2 },
});

export default FarmDesk;
