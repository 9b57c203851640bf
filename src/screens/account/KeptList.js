import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import KeptValues from '../../components/backup/KeptValues';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { openChoicesOf } from '../../models/merge';
import { useRecords } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';

const SHOWN = 20;

const titleOf = ({ kind, record }, summaries, t) => {
  if (kind !== 'farms') return t(`kept.titles.${kind}`, { name: record.name });
  const site = summaries.find((summary) => summary.site.id === record.siteId)?.site;
  return joined(record.farmerName, record.plotId, site?.name);
};

/** Every value of the account that lost to another device's change. */
const KeptList = () => {
  const { t, failure } = useText();
  const records = useRecords();
  const task = useTask();
  // A new list at each change to the records.
  const summaries = useSelector(selectSummaries);
  const hasAny = useSelector((state) => state.sync.kept > 0);
  const [{ found = [], error }, setResult] = useState({});
  // What the user saw when asked, so that a backup meanwhile adds nothing to the choice.
  const [asked, setAsked] = useState(null);

  useEffect(() => {
    if (!hasAny) return;
    records.listKept().then((list) => setResult({ found: list }), (cause) => setResult({ error: cause }));
  }, [records, hasAny, summaries]);

  const chooseAll = async () => {
    const takesBack = asked.choice === 'takeBackAll';
    // Taking back in bulk deletes no farm.
    const isMeant = ({ field, value }) => !(takesBack && field === 'deleted' && value);
    const choices = asked.found.map(({ kind, record }) => (
      { kind, id: record.id, entryIds: openChoicesOf(record).filter(isMeant).map(({ id }) => id) }
    ));
    if (await task.run((control) => records.chooseKept(choices, takesBack, control))) setAsked(null);
  };

  if (!hasAny) return null;
  if (error) return <Notice tone="error" message={failure(error)} />;
  if (found.length === 0) return null;
  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">{t('kept.title')}</AppText>
      {found.slice(0, SHOWN).map((each) => (
        <KeptValues key={each.record.id} {...each} title={titleOf(each, summaries, t)} />
      ))}
      {found.length > SHOWN && <AppText tone="muted">{t('kept.more', { count: found.length - SHOWN })}</AppText>}
      {found.length > 1 && ['takeBackAll', 'dismissAll'].map((choice) => (
        <Button key={choice} kind="secondary" label={t(`kept.${choice}`)} onPress={() => setAsked({ choice, found })} />
      ))}
      {asked && (
        <ConfirmSheet
          visible
          title={t(`kept.${asked.choice}`)}
          message={t(`kept.${asked.choice}Message`, { count: asked.found.length })}
          confirmLabel={t('kept.confirm')}
          busy={task.busy}
          error={task.error && failure(task.error)}
          onConfirm={chooseAll}
          onClose={() => {
            task.cancel();
            setAsked(null);
          }}
        />
      )}
    </>
  );
};

export default KeptList;
