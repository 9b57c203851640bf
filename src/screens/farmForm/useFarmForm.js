import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { newId } from '../../models/ids';
import { discardDraft } from '../../redux/draftThunks';
import { useRecords } from '../../redux/hooks';
import { isUnfinished } from './draftPlace';
import {
  checkDraft, fieldsAfter, refusalsByField, startingValues,
} from './formValues';
import useLeave from './useLeave';

const useFarmForm = ({
  draft, farm, isWaiting, change,
}) => {
  const dispatch = useDispatch();
  const records = useRecords();
  const leave = useLeave();
  const { t } = useText();
  const task = useTask();
  const [tried, setTried] = useState(false);
  const areaUnit = useSelector(({ settings }) => settings.areaUnit);
  const { storedName } = draft;
  const starting = useMemo(() => startingValues(farm, areaUnit, storedName), [farm, areaUnit, storedName]);
  const values = { ...starting, ...draft.fields };
  // Its id now belongs to a deletion, or to a farm of another site.
  const isGone = storedName !== null && !farm;

  const type = (typed) => change(({ fields }) => {
    const next = fieldsAfter(fields, typed, starting);
    // A typed size keeps its unit, even if the default unit changes while the draft waits.
    if (!farm && next.declaredSize) next.sizeUnit ??= starting.sizeUnit;
    return { fields: next };
  });

  const store = async (checked) => {
    if (JSON.stringify(checked) !== JSON.stringify(farm)) {
      await records.saveFarms(draft.siteId, [{ ...checked, id: isGone ? newId() : draft.id }]);
      showToast(t('farmForm.saved'));
    }
    // A draft that stays behind is offered again and saves onto the same farm, so no harm is done.
    await dispatch(discardDraft(draft.id)).catch(() => {});
  };

  /** Resolves to the refusals by field, if there are any. */
  const save = async () => {
    if (farm && !isWaiting) return leave();
    const checked = checkDraft(draft, farm, starting);
    setTried(!checked.farm || isUnfinished(draft));
    if (!checked.farm || isUnfinished(draft)) return refusalsByField(checked.findings);
    return await task.run(() => store(checked.farm)) ? leave() : undefined;
  };

  return {
    values,
    starting,
    type,
    save,
    isGone,
    tried,
    refusals: tried ? refusalsByField(checkDraft(draft, farm, starting).findings) : {},
    saving: task.busy,
    saveError: task.error,
  };
};

export default useFarmForm;
