import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/display/Notice';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { validationOf } from '../../plots/checks/catalogue';
import { useRecords } from '../../redux/hooks';
import { mendsFor, REVISIONS } from './mends';

/** Each finding of a farm in plain words, with the actions that mend it. */
const Findings = ({ farm, findings }) => {
  const { t, message, failure } = useText();
  const navigation = useNavigation();
  const records = useRecords();
  const saving = useTask();
  const { siteId, id: farmId } = farm;

  const revise = async (name) => {
    const revised = REVISIONS[name](farm);
    if (!revised.farm) showToast(message(revised.findings[0]), 'error');
    else if (await saving.run(() => records.saveFarms(siteId, [revised.farm]))) showToast(t('common.saved'));
  };
  const mend = (name, { otherId }) => {
    if (name in REVISIONS) revise(name);
    else if (name === 'openOther') navigation.push('FarmDetails', { siteId, farmId: otherId });
    else navigation.navigate('FarmForm', { siteId, farmId, start: name === 'editFarm' ? undefined : 'boundary' });
  };

  if (findings.length === 0) return <Notice tone="ok" message={t('details.ready')} />;
  return (
    <>
      {saving.error && <Notice tone="error" message={failure(saving.error)} />}
      {findings.map((finding) => (
        <Notice
          key={`${finding.code} ${finding.otherId}`}
          tone={validationOf([finding])}
          message={message(finding)}
          actions={mendsFor(finding).map((name) => ({
            label: t(`details.mends.${name}`), onPress: () => mend(name, finding),
          }))}
        />
      ))}
    </>
  );
};

export default Findings;
