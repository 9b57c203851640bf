// What other screens say about the lots of a farm.
import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import MenuRow from '../../components/controls/MenuRow';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import useRead from '../../components/hooks/useRead';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { selectSummary } from '../../redux/sitesSlice';
import { lotsOfFarm, sentLotsOf } from '../../services/lots/storedLots';
import { revisionName } from './lotWords';
import { useLots } from './useLots';

/** The lots that a farm is in; nothing when there are none. */
export const FarmLots = ({ farm }) => {
  const { t, date, failure } = useText();
  const { push } = useNavigation();
  const records = useRecords();
  const lots = useLots().last;
  const siteName = useSelector((state) => selectSummary(state, farm.siteId)?.site.name);
  const { last: found = [], error } = useRead(useMemo(() => (
    lots && (() => lotsOfFarm(records, lots, farm, siteName))
  ), [records, lots, farm, siteName]));
  return (found.length > 0 || error) && (
    <View>
      <AppText role="heading" aria-level={2} variant="heading">{t('lots.title')}</AppText>
      {error && <Notice tone="error" message={failure(error)} />}
      {found.map(({ lot, revision }) => (
        <MenuRow
          key={lot.id}
          icon="package-variant-closed"
          label={lot.name}
          hint={revision
            ? joined(t('lots.sentOn', { date: date(revision.createdAt) }), revisionName(t, lot, revision), revision.buyer)
            : t('lots.listedOnly')}
          onPress={() => push('Lot', { lotId: lot.id })}
        />
      ))}
    </View>
  );
};

/** Names the lots in which any of `farms` (memoised) has already gone to a buyer. */
export const SentLotsNotice = ({ farms }) => {
  const { t, date, failure } = useText();
  const records = useRecords();
  const lots = useLots().last;
  const { last: found = [], error } = useRead(useMemo(() => (
    lots && (() => sentLotsOf(records, lots, farms))
  ), [records, lots, farms]));
  if (error) return <Notice tone="error" message={failure(error)} />;
  const lines = found.map(({ lot, revision, count }) => (
    joined(lot.name, revision.buyer, date(revision.createdAt), farms.length > 1 && t('lots.plots', { count }))
  ));
  return found.length > 0 && (
    <Notice
      tone="warning"
      title={t('lots.alreadySent', { count: found.length })}
      message={[...lines, t('lots.alreadySentHint')].join('\n')}
    />
  );
};
