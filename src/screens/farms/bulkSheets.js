import { useState } from 'react';
import { useSelector } from 'react-redux';
import { commodityOptions, siteOptions } from '../../components/fields/choices';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import ProgressBar from '../../components/display/ProgressBar';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { reviseFarm } from '../../plots/checks/revise';
import { MAX_TEXT_LENGTH } from '../../plots/limits';
import { eachInSteps } from '../../plots/steps';
import { useRecords } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';
import { runSteps } from '../../services/runSteps';

const idsOf = (farms) => farms.map(({ id }) => id);

/** Confirms and runs `work`, with the texts under `selection.<name>Sheet`. */
const BulkSheet = ({
  name, farms, work, onDone, onClose, children, ...props
}) => {
  const { t, failure } = useText();
  const task = useTask();
  const [count] = useState(farms.length);
  const say = (key) => t(`selection.${name}Sheet.${key}`, { count });
  const confirm = async () => {
    if (!await task.run(work)) return;
    showToast(say('done'));
    onDone();
  };
  return (
    <ConfirmSheet
      visible
      title={say('title')}
      confirmLabel={say('confirm')}
      onConfirm={confirm}
      busy={task.busy}
      error={task.error && failure(task.error)}
      onClose={() => {
        task.cancel();
        onClose();
      }}
      {...props}
    >
      {children}
      {task.progress > 0 && <ProgressBar label={t('common.saving')} progress={task.progress} />}
    </ConfirmSheet>
  );
};

export const DeleteSheet = ({ siteId, ...props }) => {
  const { t } = useText();
  const records = useRecords();
  const work = (control) => records.deleteFarms(siteId, idsOf(props.farms), control);
  return <BulkSheet name="delete" message={t('selection.deleteSheet.message')} work={work} {...props} />;
};

export const MoveSheet = ({ siteId, ...props }) => {
  const { t } = useText();
  const records = useRecords();
  const others = useSelector(selectSummaries).filter(({ site }) => site.id !== siteId);
  const [targetId, setTargetId] = useState(null);
  const work = (control) => records.moveFarms(siteId, idsOf(props.farms), targetId, control);
  return (
    <BulkSheet name="move" disabled={!targetId} work={work} {...props}>
      <SelectField
        label={t('common.site')}
        placeholder={t('common.choose')}
        hint={others.length === 0 && t('selection.moveSheet.noOtherSite')}
        options={siteOptions(others)}
        value={targetId}
        onChange={setTargetId}
      />
    </BulkSheet>
  );
};

function* reviseAll(farms, changes) {
  const revised = [];
  // A farm that another program put on the server may be one that the checks refuse; it keeps its error.
  const revise = (farm) => reviseFarm(farm, changes).farm ?? { ...farm, ...changes };
  yield* eachInSteps(farms, (farm) => revised.push(revise(farm)), 0, 0.5);
  return revised;
}

export const SetCommoditySheet = ({ siteId, ...props }) => {
  const { t } = useText();
  const records = useRecords();
  const [commodity, setCommodity] = useState(null);
  const [word, setWord] = useState('');
  const other = commodity === 'other';
  const work = async ({ onProgress, signal }) => {
    const changes = { commodity, commodityOther: other ? word : null };
    const revised = await runSteps(reviseAll(props.farms, changes), { signal, onProgress });
    await records.saveFarms(siteId, revised, { signal, onProgress: (share) => onProgress(0.5 + share / 2) });
  };
  return (
    <BulkSheet name="setCommodity" disabled={!commodity || (other && !word.trim())} work={work} {...props}>
      <SelectField
        label={t('common.commodity')}
        placeholder={t('common.choose')}
        options={commodityOptions(t)}
        value={commodity}
        onChange={setCommodity}
      />
      {other && (
        <TextField label={t('farmForm.commodityOther')} value={word} onChangeText={setWord} maxLength={MAX_TEXT_LENGTH} />
      )}
    </BulkSheet>
  );
};
