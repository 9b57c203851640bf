import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import KeptValues from '../../components/backup/KeptValues';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';

const SHOWN = 20;

const titleOf = ({ kind, record }, summaries, t) => {
  if (kind !== 'farms') return t(`kept.titles.${kind}`, { name: record.name });
  const site = summaries.find((summary) => summary.site.id === record.siteId)?.site;
  return [record.farmerName, record.plotId, site?.name].filter(Boolean).join(' · ');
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
  const [dismissing, setDismissing] = useState(null);

  useEffect(() => {
    if (!hasAny) return;
    records.listKept().then((list) => setResult({ found: list }), (cause) => setResult({ error: cause }));
  }, [records, hasAny, summaries]);

  const dismissAll = async () => {
    const choices = dismissing.map(({ kind, record }) => (
      { kind, id: record.id, entryIds: record.kept.map(({ id }) => id) }
    ));
    if (await task.run((control) => records.chooseKept(choices, false, control))) setDismissing(null);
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
      {found.length > 1 && <Button kind="secondary" label={t('kept.dismissAll')} onPress={() => setDismissing(found)} />}
      <ConfirmSheet
        visible={dismissing !== null}
        title={t('kept.dismissAll')}
        message={t('kept.dismissAllMessage', { count: dismissing?.length ?? 0 })}
        confirmLabel={t('kept.dismissAllConfirm')}
        busy={task.busy}
        error={task.error && failure(task.error)}
        onConfirm={dismissAll}
        onClose={() => {
          task.cancel();
          setDismissing(null);
        }}
      />
    </>
  );
};

export default KeptList;
