import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import CountryField from '../../components/fields/CountryField';
import DiscardQuestion from '../../components/sheets/DiscardQuestion';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import TextField from '../../components/fields/TextField';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { checkSite } from '../../models/site';
import { useRecords } from '../../redux/hooks';
import { selectSummary } from '../../redux/sitesSlice';

const FIELDS = {
  name: { autoCapitalize: 'words' },
  agentName: { autoCapitalize: 'words' },
  village: { autoCapitalize: 'words' },
  district: { autoCapitalize: 'words' },
  country: null,
  email: { inputMode: 'email', autoCapitalize: 'none' },
  phone: { inputMode: 'tel' },
  description: { multiline: true },
};

const SiteFormScreen = ({ navigation, route }) => {
  const { t, failure } = useText();
  const records = useRecords();
  const summary = useSelector((state) => selectSummary(state, route.params?.siteId));
  const [site] = useState(summary?.site);
  const [edits, setEdits] = useState({});
  const [checked, setChecked] = useState(false);
  const [done, setDone] = useState(null);
  const [deleting, setDeleting] = useState(false);
  const scrollRef = useRef(null);
  const saving = useTask();
  const removal = useTask();

  const stored = summary?.site ?? site ?? {};
  const values = { ...stored, ...edits };
  const isEdited = Object.entries(edits).some(([name, value]) => (value || null) !== (stored[name] ?? null));
  const errors = checkSite(values);

  useEffect(() => {
    if (done === 'saved') navigation.goBack();
    if (done === 'deleted') navigation.popTo('Sites');
  }, [done, navigation]);

  const finish = (outcome, message) => {
    showToast(message);
    setDone(outcome);
  };
  const save = async () => {
    setChecked(true);
    if (errors.name) scrollRef.current.scrollTo({ y: 0 });
    if (Object.keys(errors).length > 0) return;
    if (await saving.run(() => records.saveSite(values))) finish('saved', t('common.saved'));
  };
  const remove = async () => {
    if (await removal.run((control) => records.deleteSite(site.id, control))) finish('deleted', t('siteForm.deleted'));
  };

  const renderField = ([name, input]) => {
    const change = (value) => setEdits((last) => ({ ...last, [name]: value }));
    const common = {
      label: t(`siteForm.fields.${name}`),
      error: checked && errors[name] && t(`siteForm.errors.${errors[name]}`),
    };
    return input
      ? <TextField key={name} {...common} {...input} value={values[name] ?? ''} onChangeText={change} />
      : <CountryField key={name} {...common} hint={t('siteForm.countryHint')} value={values[name]} onChange={change} />;
  };

  return (
    <Page
      title={t(site ? 'siteForm.editTitle' : 'siteForm.newTitle')}
      action={site && { label: t('common.delete'), onPress: () => setDeleting(true) }}
      scrollRef={scrollRef}
      footer={(
        <>
          {saving.error && <Notice tone="error" message={failure(saving.error)} />}
          {checked && !errors.name && Object.keys(errors).length > 0 && <Notice tone="error" message={t('siteForm.mend')} />}
          <Button label={t('siteForm.save')} onPress={save} busy={saving.busy || Boolean(done)} />
        </>
      )}
    >
      {Object.entries(FIELDS).map(renderField)}
      <ConfirmSheet
        visible={deleting && !done}
        title={t('siteForm.deleteTitle', { name: site?.name })}
        message={summary?.farmCount ? t('siteForm.deleteMessage', { count: summary.farmCount }) : t('siteForm.deleteEmpty')}
        confirmLabel={t('siteForm.delete')}
        onConfirm={remove}
        busy={removal.busy}
        error={removal.error && failure(removal.error)}
        onClose={() => {
          removal.cancel();
          setDeleting(false);
        }}
      />
      <DiscardQuestion isEdited={isEdited && !done} />
    </Page>
  );
};

export default SiteFormScreen;
