import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Notice from '../../components/display/Notice';
import { siteOptions } from '../../components/fields/choices';
import SelectField from '../../components/fields/SelectField';
import useCountries from '../../components/fields/useCountries';
import useRead from '../../components/hooks/useRead';
import useText from '../../i18n/useText';
import { plotIdKey } from '../../plots/farm/plotIds';
import { useRecords } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';
import { runForEach } from '../../services/runSteps';
import BulkSheet, { namesOf } from './BulkSheet';

const inheritsCountry = (farm) => !farm.country && !farm.unreadCountry;

/** Which farms can go to a site, and which stay because their plot ID is taken there. */
const planMove = async (records, farms, site) => {
  const taken = new Set();
  const take = ({ plotId }) => plotId && taken.add(plotIdKey(plotId));
  if (farms.some(({ plotId }) => plotId)) await runForEach(await records.loadFarms(site.id), take);
  const plan = { site, moving: [], staying: [] };
  await runForEach(farms, (farm) => {
    (farm.plotId && taken.has(plotIdKey(farm.plotId)) ? plan.staying : plan.moving).push(farm);
    take(farm);
  });
  return plan;
};

const MoveSheet = ({ siteId, farms: selected, ...props }) => {
  const { t, failure } = useText();
  const { nameOf } = useCountries();
  const records = useRecords();
  const summaries = useSelector(selectSummaries);
  const others = summaries.filter(({ site }) => site.id !== siteId);
  const siteWith = (id) => summaries.find(({ site }) => site.id === id)?.site;
  const [farms] = useState(selected);
  const [target, setTarget] = useState(null);
  const { value: plan, error } = useRead(useMemo(
    () => target && (() => planMove(records, farms, target)),
    [records, farms, target],
  ));

  const { country } = siteWith(siteId);
  const crossesBorder = plan && (plan.site.country || null) !== (country || null);
  const heirs = crossesBorder ? plan.moving.filter(inheritsCountry) : [];
  const work = async (control) => {
    const ids = plan.moving.map(({ id }) => id);
    const pinned = new Set(country ? heirs.map(({ id }) => id) : []);
    const withCountry = (code) => (farm) => (pinned.has(farm.id) ? { ...farm, country: code } : farm);
    await records.moveFarms(siteId, ids, target.id, { ...control, change: withCountry(country) });
    return () => records.moveFarms(target.id, ids, siteId, { change: withCountry(null) });
  };

  return (
    <BulkSheet name="move" farms={plan?.moving ?? farms} disabled={!plan} work={work} {...props}>
      <SelectField
        label={t('common.site')}
        placeholder={t('common.choose')}
        hint={others.length === 0 && t('selection.moveSheet.noOtherSite')}
        error={error && failure(error)}
        options={siteOptions(others, t)}
        value={target?.id ?? null}
        onChange={(id) => setTarget(siteWith(id))}
      />
      {plan?.staying.length > 0 && (
        <Notice
          tone="warning"
          title={t('selection.moveSheet.idTaken', { count: plan.staying.length, site: plan.site.name })}
          message={namesOf(t, plan.staying)}
        />
      )}
      {heirs.length > 0 && (
        <Notice
          message={t(`selection.moveSheet.${country ? 'keepCountry' : 'takeCountry'}`, {
            count: heirs.length, country: nameOf(country || plan.site.country),
          })}
        />
      )}
    </BulkSheet>
  );
};

export default MoveSheet;
