import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SyncChip from '../../components/backup/SyncChip';
import Button from '../../components/controls/Button';
import FloatingButton, { FLOATING_CLEARANCE } from '../../components/controls/FloatingButton';
import AppText from '../../components/display/AppText';
import Badge from '../../components/display/Badge';
import Icon from '../../components/display/Icon';
import Notice from '../../components/display/Notice';
import SearchBar from '../../components/fields/SearchBar';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import Header from '../../components/layout/Header';
import ListRow from '../../components/layout/ListRow';
import LongList from '../../components/layout/LongList';
import Screen from '../../components/layout/Screen';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { fold } from '../../plots/words';
import { colors, space } from '../../themes/theme';
import { useFarmCache } from '../export/useRegister';
import { useLots } from './useLots';

const LOT_ICON = 'package-variant-closed';

const subtitleOf = (t, lot) => joined(t(`commodities.${lot.commodity}`), lot.buyer);

const LotRow = ({ lot, onPress }) => {
  const { t } = useText();
  const sent = lot.revisions.at(-1);
  const missing = sent ? sent.listedCount - sent.coveredCount : 0;
  const state = t(sent ? 'lots.sent' : 'lots.notSent');
  const detail = sent && (missing > 0 ? t('lots.missing', { count: missing }) : t('lots.plots', { count: sent.plotCount }));
  return (
    <ListRow
      aria-label={[lot.name, subtitleOf(t, lot), state, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      lead={<Icon name={LOT_ICON} size={28} />}
      title={lot.name}
      subtitle={subtitleOf(t, lot)}
      trailing={(
        <>
          <Badge tone={sent ? 'ok' : 'info'} label={state} />
          {sent && <AppText variant="label" tone={missing > 0 ? 'warning' : 'muted'}>{detail}</AppText>}
        </>
      )}
    />
  );
};

const LotsScreen = ({ navigation: { navigate } }) => {
  const { t, date, failure } = useText();
  const { last: lots, error } = useLots();
  const [query, setQuery] = useState('');
  useFarmCache();
  const shown = (lots ?? []).filter((lot) => fold(lot.name + subtitleOf(t, lot)).includes(fold(query)));
  const create = () => {
    setQuery('');
    navigate('LotForm');
  };

  const renderItem = ({ item, index }) => {
    const day = date(item.createdAt);
    return (
      <>
        {(index === 0 || day !== date(shown[index - 1].createdAt)) && (
          <View style={styles.band}>
            <Column style={styles.day}><AppText role="heading" aria-level={2} variant="label">{day}</AppText></Column>
          </View>
        )}
        <LotRow lot={item} onPress={() => navigate('Lot', { lotId: item.id })} />
      </>
    );
  };
  const empty = lots?.length > 0
    ? <EmptyState icon="magnify" title={t('lots.noMatch')} message={t('lots.noMatchHint')} />
    : (
      <EmptyState icon={LOT_ICON} title={t('lots.empty')} message={t('lots.emptyHint')}>
        <Button icon="plus" label={t('lots.create')} onPress={create} />
      </EmptyState>
    );

  return (
    <Screen>
      <Header sky title={t('lots.title')} trailing={<SyncChip />}>
        <SearchBar label={t('lots.search')} value={query} onChangeText={setQuery} />
      </Header>
      {error && <Column style={styles.notice}><Notice tone="error" message={failure(error)} /></Column>}
      <LongList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        ListEmptyComponent={lots ? empty : null}
      />
      {lots?.length > 0 && <FloatingButton label={t('lots.create')} onPress={create} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: FLOATING_CLEARANCE },
  band: { backgroundColor: colors.card },
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  notice: { padding: space.lg },
});

export default LotsScreen;
