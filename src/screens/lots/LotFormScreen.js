import { useEffect, useRef, useState } from 'react';
import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import { showToast } from '../../components/display/toast';
import { coveredCommodityOptions } from '../../components/fields/choices';
import TextField from '../../components/fields/TextField';
import useTask from '../../components/hooks/useTask';
import Page from '../../components/layout/Page';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import DiscardQuestion from '../../components/sheets/DiscardQuestion';
import useText from '../../i18n/useText';
import { withEntries } from '../../plots/lots/entries';
import { checkLot } from '../../plots/lots/lot';
import { useRecords } from '../../redux/hooks';
import { saveWithList } from '../../services/lots/storedLots';
import { ProducerNamesSwitch } from '../export/FormatChoices';
import ListInput from './ListInput';
import useListInput from './useListInput';
import { useLots } from './useLots';

const DAY_INPUT = { inputMode: 'numeric', placeholder: '2026-10-01' };

/** The commodity of some farms, if they have just one. */
const commonCommodity = (farms) => (
  farms.every(({ commodity }) => commodity === farms[0].commodity) ? farms[0]?.commodity : undefined
);

const LotFormScreen = ({ navigation, route: { params: { lotId, farmIds } = {} } }) => {
  const { t, message, failure } = useText();
  const records = useRecords();
  const stored = useLots().last?.find(({ id }) => id === lotId);
  const [edits, setEdits] = useState({});
  const [replaces, setReplaces] = useState(false);
  const [checked, setChecked] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [exit, setExit] = useState(null);
  const scrollRef = useRef(null);
  const saving = useTask();
  const removal = useTask();
  const edit = (changes) => setEdits((last) => ({ ...last, ...changes }));
  const input = useListInput(farmIds, (fileName) => (
    lotId || setEdits((last) => ({ ...last, name: last.name || fileName.replace(/\.\w+$/, '') }))
  ));

  const values = { commodity: commonCommodity(input.selected), ...stored, ...edits };
  const { lot, problems } = checkLot(values);
  const problemOf = (name) => checked && problems[name] && message(problems[name]);
  const lacksList = !lotId && !input.hasText && input.selected.length === 0;
  const isWrong = Object.keys(problems).length > 0 || lacksList || input.isUnusable;

  // Only after a render, by which the question about leaving has been lifted.
  useEffect(() => {
    exit?.go();
  }, [exit]);

  const store = async () => {
    // Only what was typed here, so that an open form undoes nothing that a backup has fetched.
    const typed = Object.entries({ ...edits, ...lot }).filter(([key]) => !lotId || key in edits);
    const fields = { ...Object.fromEntries(typed), id: lotId };
    const withInput = (entries) => withEntries(replaces ? [] : entries, input.entries());
    const keepsList = lotId && !input.hasText;
    const saved = await (keepsList ? records.saveLot(fields) : saveWithList(records, fields, withInput));
    setExit({ go: () => (lotId ? navigation.goBack() : navigation.replace('Lot', { lotId: saved.id })) });
  };
  const save = () => {
    setChecked(true);
    if (problems.name || problems.commodity) scrollRef.current.scrollTo({ y: 0 });
    else if (Object.keys(problems).length > 0) scrollRef.current.scrollToEnd();
    if (!isWrong) saving.run(store);
  };
  const remove = () => removal.run(async () => {
    await records.deleteLot(lotId);
    showToast(t('lots.form.deleted'));
    setExit({ go: () => navigation.pop(2) });
  });

  const textField = (name, props) => (
    <TextField
      label={t(`lots.fields.${name}`)}
      error={problemOf(name)}
      value={values[name] ?? ''}
      onChangeText={(text) => edit({ [name]: text })}
      {...props}
    />
  );

  return (
    <Page
      title={t(lotId ? 'lots.form.editTitle' : 'lots.create')}
      action={stored && { label: t('common.delete'), onPress: () => setDeleting(true) }}
      scrollRef={scrollRef}
      footer={(
        <>
          {saving.error && <Notice tone="error" message={failure(saving.error)} />}
          {checked && isWrong && <AppText variant="small" tone="error" center>{t('siteForm.mend')}</AppText>}
          <Button label={t('lots.form.save')} onPress={save} busy={saving.busy || input.busy || Boolean(exit)} />
        </>
      )}
    >
      {textField('name')}
      <ChipGroup
        label={t('common.commodity')}
        options={coveredCommodityOptions(t)}
        value={values.commodity}
        onChange={(commodity) => edit({ commodity })}
      />
      {problemOf('commodity') && <Notice tone="error" message={problemOf('commodity')} />}
      {farmIds && <Notice title={t('lots.form.selected', { count: farmIds.length })} />}
      <ListInput
        input={input}
        label={t(lotId || farmIds ? 'lots.form.moreIds' : 'lots.form.ids')}
        problem={checked && lacksList && t('lots.form.listMissing')}
      />
      {lotId && input.hasText && (
        <SwitchRow label={t('lots.form.replace')} hint={t('lots.form.replaceHint')} value={replaces} onChange={setReplaces} />
      )}
      <AppText role="heading" aria-level={2} variant="heading">{t('lots.form.optional')}</AppText>
      {textField('buyer', { autoCapitalize: 'words' })}
      {textField('harvestFrom', DAY_INPUT)}
      {textField('harvestTo', { ...DAY_INPUT, placeholder: '2026-12-31', hint: t('lots.form.harvestHint') })}
      <ProducerNamesSwitch
        value={values.producerNames}
        onChange={(producerNames) => edit({ producerNames })}
      />
      <ConfirmSheet
        visible={deleting && Boolean(stored)}
        title={t('siteForm.deleteTitle', { name: stored?.name })}
        message={t(stored?.revisions.length > 0 ? 'lots.form.deleteSent' : 'lots.form.deleteUnsent')}
        confirmLabel={t('lots.form.delete')}
        onConfirm={remove}
        busy={removal.busy}
        error={removal.error && failure(removal.error)}
        onClose={() => setDeleting(false)}
      />
      <DiscardQuestion isEdited={!exit && (Object.keys(edits).length > 0 || input.hasText)} />
    </Page>
  );
};

export default LotFormScreen;
