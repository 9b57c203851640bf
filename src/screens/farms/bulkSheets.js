// Each sheet keeps the farms that it opened with, since its own work takes them out of the selection.
import { useState } from 'react';
import SwitchRow from '../../components/controls/SwitchRow';
import { commodityOptions } from '../../components/fields/choices';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';
import { withValues } from '../../plots/checks/revise';
import { fieldNamed, sameValue } from '../../plots/farm/fields';
import { MAX_TEXT_LENGTH } from '../../plots/limits';
import { eachInSteps } from '../../plots/steps';
import { useRecords } from '../../redux/hooks';
import { runSteps } from '../../services/runSteps';
import BulkSheet from './BulkSheet';

const COMMODITY = fieldNamed('commodity');

const idsOf = (farms) => farms.map(({ id }) => id);

/** Those of the `farms` that are `hidden` from the list are deleted only if the user says so. */
export const DeleteSheet = ({
  siteId, farms, hidden = [], ...props
}) => {
  const { t } = useText();
  const records = useRecords();
  const [{ all, shown }] = useState(() => {
    const unseen = new Set(idsOf(hidden));
    return { all: farms, shown: farms.filter(({ id }) => !unseen.has(id)) };
  });
  const [withHidden, setWithHidden] = useState(false);
  const doomed = withHidden ? all : shown;
  const work = async (control) => {
    await records.deleteFarms(siteId, idsOf(doomed), control);
    return () => records.saveFarms(siteId, doomed);
  };
  return (
    <BulkSheet name="delete" farms={doomed} message={t('selection.deleteSheet.message')} work={work} {...props}>
      {shown.length < all.length && (
        <SwitchRow
          label={t('selection.deleteSheet.withHidden', { count: all.length - shown.length })}
          value={withHidden}
          onChange={setWithHidden}
        />
      )}
    </BulkSheet>
  );
};

function* commodityEdits(farms, value) {
  const edits = [];
  yield* eachInSteps(farms, (before) => {
    if (sameValue(COMMODITY.valueOf(before), value)) return;
    edits.push({ before, after: withValues(before, [[COMMODITY, value]]) });
  }, 0, 0.5);
  return edits;
}

export const SetCommoditySheet = ({ siteId, farms: selected, ...props }) => {
  const { t } = useText();
  const records = useRecords();
  const [farms] = useState(selected);
  const [commodity, setCommodity] = useState(null);
  const [word, setWord] = useState('');
  const other = commodity === 'other';
  const work = async ({ onProgress, signal }) => {
    const value = { commodity, commodityOther: other ? word : null };
    const edits = await runSteps(commodityEdits(farms, value), { signal, onProgress });
    const steps = await records.editFarms(siteId, edits, {
      signal, onProgress: (share) => onProgress(0.5 + share / 2),
    });
    return () => records.undoEdits(siteId, steps);
  };
  return (
    <BulkSheet name="setCommodity" farms={farms} disabled={!commodity || (other && !word.trim())} work={work} {...props}>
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
