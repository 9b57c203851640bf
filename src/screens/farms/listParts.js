// What the phone's list and the desk's table say alike.
import { StyleSheet } from 'react-native';
import StorageProblems from '../../components/backup/StorageProblems';
import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import SiteLoading from '../../components/farm/SiteLoading';
import EmptyState from '../../components/layout/EmptyState';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { excerpt } from '../../plots/words';
import { space } from '../../themes/theme';
import DraftBanner from '../farmForm/DraftBanner';
import { ACCEPTED, NO_FILTERS } from './listFarms';

const MOST_CODES_NAMED = 50;

/** The first `most` of some items by name, and how many more there are. */
export const someOf = (t, items, most, nameOf) => {
  const names = items.slice(0, most).map(nameOf).join(', ');
  return items.length > most ? t('farms.andMore', { names, count: items.length - most }) : names;
};

export const sortName = (t, by) => t(`farms.columns.${by}`, { defaults: [{ scope: `fields.${by}` }] });

export const countOf = (t, { rows, table }) => (rows.length === table.rows.length
  ? t('farms.count', { count: rows.length })
  : t('farms.shownOf', { shown: rows.length, count: table.rows.length }));

export const selectedOf = (t, { farms, hidden }) => joined(
  t('selection.count', { count: farms.length }),
  hidden.length > 0 && t('selection.hidden', { count: hidden.length }),
);

/** Pasted codes give exactly their plots, so whatever is not in the list is said. */
const CodeNotices = ({ list: { listing, filter } }) => {
  const { t } = useText();
  const { missing, found, rows } = listing;
  return (
    <>
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('farms.codesMissing', { count: missing.length })}
          message={someOf(t, missing, MOST_CODES_NAMED, excerpt)}
          style={styles.notice}
        />
      )}
      {found > rows.length && (
        <Notice
          message={t('farms.codesFiltered', { count: found - rows.length })}
          actions={[{ label: t('farms.clearFilters'), onPress: () => filter(NO_FILTERS) }]}
          style={styles.notice}
        />
      )}
    </>
  );
};

export const ListNotices = ({ openSite, list }) => (
  <>
    <StorageProblems siteId={openSite.site.id} style={styles.notice} />
    <DraftBanner siteId={openSite.site.id} style={styles.notice} />
    <SiteLoading {...openSite} error={openSite.error ?? list.error} />
    {list.listing?.missing && <CodeNotices list={list} />}
  </>
);

export const NoRows = ({ openSite, list: { listing, showAll }, actions }) => {
  const { t } = useText();
  if (!listing || openSite.progress !== null) return null;
  if (listing.table.rows.length > 0) {
    const { status } = listing.criteria.filters;
    const isCleared = status && !['ok', ACCEPTED].includes(status) && listing.found > 0
      && !listing.table.rows.some(({ statuses }) => statuses.includes(status));
    return (
      <EmptyState icon={isCleared ? 'check-all' : 'magnify'} title={t(isCleared ? 'farms.noneLeft' : 'farms.noMatch')}>
        <Button kind="secondary" label={t('farms.showAll')} onPress={showAll} />
      </EmptyState>
    );
  }
  // A site whose farms could not be read is not empty.
  return openSite.farmCount === 0 && (
    <EmptyState icon="sprout-outline" title={t('farms.empty')} message={t('farms.emptyHint')}>
      <Button {...actions.add} />
      <Button kind="secondary" {...actions.import} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  notice: { margin: space.lg, marginBottom: 0 },
});
