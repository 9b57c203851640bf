import {
  useCallback, useEffect, useLayoutEffect, useMemo, useRef,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import Icon from '../../../components/display/Icon';
import LongList from '../../../components/layout/LongList';
import useText from '../../../i18n/useText';
import { colors } from '../../../themes/theme';
import { sortName } from '../listParts';
import { columnsFor } from './columns';
import TableRow, { rowIdOf, TickBox } from './TableRow';
import useKeys from './useKeys';

const ROW_HEIGHT = 31;

const Heading = ({ column: { name, style }, sort, onPress }) => {
  const label = sortName(useText().t, name);
  const direction = sort.descending ? 'descending' : 'ascending';
  return (
    <View role="columnheader" aria-sort={sort.by === name ? direction : undefined} style={style}>
      <Touchable
        role="button"
        aria-label={label}
        repeats
        onPress={() => onPress(name)}
        style={({ hovered, pressed }) => [styles.heading, name === 'size' && styles.right, (hovered || pressed) && styles.lit]}
      >
        <AppText variant="label" tone={sort.by === name ? 'text' : 'muted'} numberOfLines={1}>{label}</AppText>
        {sort.by === name && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} />}
      </Touchable>
    </View>
  );
};

/** A listing as a table of this `width`, worked by mouse and keys as a spreadsheet is. */
const FarmTable = ({
  list: { listing, sort, sortBy }, selection, cursor, width, onOpenDetails,
}) => {
  const { t } = useText();
  const height = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const { plotId, memberId, village } = listing.table.longest;
  const columns = useMemo(
    () => columnsFor(width, { plotId, memberId, village }),
    [width, plotId, memberId, village],
  );
  const grid = useRef(null);
  const rows = useRef(null);
  const view = useRef({ top: 0, height: 0 });
  const { place } = cursor;

  useEffect(() => {
    // Scrolling forces a layout, which the first draw can do without.
    if (view.current.top > 0) rows.current.scrollToOffset({ offset: 0, animated: false });
  }, [listing.criteria]);
  useEffect(() => {
    if (!place || place.index < 0) return;
    const top = place.index * height;
    const offset = Math.max(Math.min(view.current.top, top), top + height - view.current.height);
    view.current.top = offset;
    rows.current.scrollToOffset({ offset, animated: false });
  }, [place, height]);

  const press = useRef(null);
  useLayoutEffect(() => {
    press.current = (id, { nativeEvent: event }, isBox) => {
      // A row that has the focus would lose it on scrolling out of view.
      grid.current.focus();
      if (event.shiftKey) cursor.extendTo(id);
      else if (isBox || event.ctrlKey || event.metaKey) cursor.tick(id);
      else if (event.detail === 2) onOpenDetails({ id });
      else cursor.open(id);
    };
  });
  const onRowPress = useCallback((...row) => press.current(...row), []);

  useKeys(({
    key, shiftKey, ctrlKey, metaKey,
  }) => {
    const page = Math.max(1, Math.floor(view.current.height / height) - 1);
    const by = {
      ArrowDown: 1, ArrowUp: -1, PageDown: page, PageUp: -page, End: Infinity, Home: -Infinity,
    }[key];
    if (by) {
      const id = cursor.neighbour(by);
      if (id) (shiftKey ? cursor.extendTo : cursor.open)(id);
      grid.current.focus();
    } else if (key === ' ' && place) cursor.tick(place.id);
    else if (key === 'Enter' && place) onOpenDetails(place);
    else if (key === 'a' && (ctrlKey || metaKey)) selection.tickShown();
    else if (key === 'Escape') (selection.ids ? selection.end : cursor.close)();
    else return false;
    return true;
  });

  const untickAll = selection.hidden.length > 0 ? selection.untickShown : selection.end;
  return (
    <View
      ref={grid}
      role="grid"
      aria-label={t('farms.table')}
      aria-multiselectable
      aria-rowcount={listing.rows.length + 1}
      aria-activedescendant={listing.indexOf.has(place?.id) ? rowIdOf(place.id) : undefined}
      tabIndex={0}
      // The open row shows where the keys act.
      style={[styles.grid, place && { outlineWidth: 0 }]}
    >
      <View role="row" aria-rowindex={1} style={styles.head}>
        <View role="columnheader">
          <TickBox
            aria-label={t('selection.all')}
            checked={selection.holdsAllShown}
            onPress={selection.holdsAllShown ? untickAll : selection.tickShown}
          />
        </View>
        {columns.map((column) => <Heading key={column.name} column={column} sort={sort} onPress={sortBy} />)}
      </View>
      <LongList
        ref={rows}
        role="rowgroup"
        data={listing.rows}
        // A new order then changes the rows' texts, which is far quicker than making them anew.
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        renderItem={({ item, index }) => (
          <TableRow
            farm={item.farm}
            findings={item.findings}
            index={index}
            columns={columns}
            height={height}
            isOpen={item.id === place?.id}
            ticked={Boolean(selection.ids?.has(item.id))}
            onPress={onRowPress}
          />
        )}
        windowSize={2}
        maxToRenderPerBatch={10}
        updateCellsBatchingPeriod={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => Object.assign(view.current, { top: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => Object.assign(view.current, { height: nativeEvent.layout.height })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  head: {
    flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.outline,
  },
  heading: {
    minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 6,
  },
  right: { justifyContent: 'flex-end' },
  lit: { backgroundColor: colors.pressed },
});

export default FarmTable;
