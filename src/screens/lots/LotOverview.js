import KeptValues from '../../components/backup/KeptValues';
import StorageProblems from '../../components/backup/StorageProblems';
import Fact from '../../components/display/Fact';
import Figures from '../../components/display/Figures';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import CountryField from '../../components/fields/CountryField';
import useTask from '../../components/hooks/useTask';
import Card from '../../components/layout/Card';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { hectaresOf } from '../../plots/units';
import { useRecords } from '../../redux/hooks';
import { STATUS_TONES, harvestText, statusName } from './lotWords';
import Revisions from './Revisions';

const FIGURE_ROWS = [['covered', 'blocked'], ['no-plot', 'unknown']];

const CoverageCard = ({
  lot, coverage: { counts, farms }, filter, onFilter,
}) => {
  const text = useText();
  const { t } = text;
  const figureOf = (key) => ({
    key, tone: STATUS_TONES[key], count: counts[key], label: statusName(t, key, lot.commodity),
  });
  const hectares = farms.reduce((sum, farm) => sum + hectaresOf(farm), 0);
  return (
    <Card>
      <Fact label={t('common.commodity')} value={t(`commodities.${lot.commodity}`)} />
      <Fact label={t('lots.fields.buyer')} value={lot.buyer} />
      <Fact label={t('lots.harvest')} value={harvestText(text, lot)} />
      {FIGURE_ROWS.map((keys) => (
        <Figures key={keys[0]} figures={keys.map(figureOf)} selected={filter} onSelect={onFilter} />
      ))}
      <Fact label={t('export.goesIn')} value={joined(t('lots.plots', { count: farms.length }), text.area(hectares))} />
    </Card>
  );
};

/** All that stands above a lot's list. `filter` is a status, 'changed' or 'warned'. */
const LotOverview = ({
  lot, standing, filter, onFilter,
}) => {
  const { t, failure } = useText();
  const records = useRecords();
  const saving = useTask();
  const { coverage, withoutCountry } = standing;
  const error = standing.error ?? standing.sentError ?? saving.error;
  const notice = (key, count) => count > 0 && (
    <Notice
      tone="warning"
      message={t(`lots.notices.${key}`, { count })}
      actions={[{ label: t(`lots.show.${key}`), onPress: () => onFilter(key) }]}
    />
  );
  return (
    <>
      <StorageProblems />
      <KeptValues kind="lots" record={lot} />
      {error && <Notice tone="error" message={failure(error)} />}
      {(withoutCountry > 0 || Boolean(lot.country)) && (
        <CountryField
          label={t('export.country')}
          placeholder={t('common.choose')}
          error={withoutCountry > 0 && t('export.withoutCountry', { count: withoutCountry })}
          hint={t('export.countryHint')}
          value={lot.country}
          onChange={(country) => saving.run(() => records.saveLot({ id: lot.id, country }))}
        />
      )}
      {!coverage && !standing.error && <ProgressBar label={t('lots.reading')} progress={standing.progress} />}
      {notice('ambiguous', coverage?.counts.ambiguous)}
      {notice('changed', standing.changes.length)}
      {coverage && <CoverageCard lot={lot} coverage={coverage} filter={filter} onFilter={onFilter} />}
      {notice('warned', standing.warned.length)}
      {lot.revisions.length > 0 && <Revisions lot={lot} />}
    </>
  );
};

export default LotOverview;
