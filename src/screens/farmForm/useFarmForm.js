import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { newId } from '../../models/ids';
import { changedFields } from '../../plots/farm/fields';
import { plotIdKey } from '../../plots/farm/plotIds';
import {
  dropping, fieldOfInput, GEOMETRY, outdatedFields,
} from '../../redux/draftChanges';
import { discardDraft } from '../../redux/draftThunks';
import { useRecords } from '../../redux/hooks';
import { runForEach } from '../../services/runSteps';
import { isUnfinished } from './draftPlace';
import {
  checkDraft, fieldsAfter, refusalsByInput, sizeQuestionOf, startingValues,
} from './formValues';

/** The other farm of the site that has this plot ID, if any. */
const holderOf = async (plotId, id, survey) => {
  const key = plotIdKey(plotId);
  let holder;
  await runForEach(survey.farms(), (other) => {
    if (other.plotId && other.id !== id && plotIdKey(other.plotId) === key) holder = other;
  });
  return holder;
};

const useFarmForm = ({
  draft: written, farm, survey, params, isGone, change,
}) => {
  const dispatch = useDispatch();
  const records = useRecords();
  const { t, plainNumber } = useText();
  const task = useTask();
  const [tried, setTried] = useState(false);
  const [holder, setHolder] = useState(null);
  const areaUnit = useSelector(({ settings }) => settings.areaUnit);
  const { storedName, preset } = written;
  const starting = useMemo(
    () => startingValues(farm, { storedName, preset }, areaUnit, plainNumber),
    [farm, storedName, preset, areaUnit, plainNumber],
  );

  // A save changes the farm just before its draft goes, and that is no newer edit.
  const stale = task.busy ? [] : outdatedFields(written, farm);
  const isPlaceOutdated = stale.includes(GEOMETRY);
  const draft = { ...written, ...dropping(written, stale) };
  const outdated = stale.filter((field) => Object.entries(written.fields).some(([input, value]) => (
    fieldOfInput(input) === field && value !== starting[input]
  )));

  const type = (typed) => change((latest) => {
    const retyped = Object.keys(typed).map(fieldOfInput);
    const { fields, seen } = dropping(latest, stale.filter((field) => retyped.includes(field)));
    return { seen, fields: fieldsAfter(fields, typed, starting) };
  });

  const values = { ...starting, ...draft.fields };
  const sizeQuestion = sizeQuestionOf(draft.fields);

  const store = async (after) => {
    if (!farm || changedFields(farm, after).length > 0) {
      await records.editFarms(params.siteId, [{ before: farm ?? null, after }]);
      showToast(t('farmForm.saved'));
    }
    // A draft that stays behind is offered again and saves onto the same farm, so no harm is done.
    await dispatch(discardDraft(draft.id)).catch(() => {});
  };

  /** Resolves to the farm once it is `saved`, or to the inputs that are `refused`. */
  const save = async () => {
    const checked = checkDraft(draft, farm, starting);
    const refused = [
      ...Object.keys(refusalsByInput(checked)),
      sizeQuestion && 'declaredSize',
      (isPlaceOutdated || isUnfinished(draft)) && 'place',
    ].filter(Boolean);
    setTried(refused.length > 0);
    if (refused.length > 0) return { refused };

    // A deleted farm's id belongs to its deletion.
    const after = { ...checked.farm, id: isGone ? newId() : draft.id };
    const isNewId = after.plotId && after.plotId !== farm?.plotId;
    let taken;
    const isDone = await task.run(async () => {
      taken = isNewId && await holderOf(after.plotId, after.id, survey);
      setHolder(taken);
      if (!taken) await store(after);
    });
    if (taken) return { refused: ['plotId'] };
    return isDone ? { saved: after } : {};
  };

  return {
    draft,
    values,
    starting,
    outdated,
    isPlaceOutdated,
    sizeQuestion,
    type,
    save,
    tried,
    refusals: tried ? refusalsByInput(checkDraft(draft, farm, starting)) : {},
    unread: {
      declaredSize: !('declaredSize' in draft.fields) && farm?.unreadSize?.finding,
      country: !('country' in draft.fields) && farm?.unreadCountry?.finding,
    },
    plotIdHolder: holder && plotIdKey(holder.plotId) === plotIdKey(values.plotId) ? holder : null,
    saving: task.busy,
    saveError: task.error,
  };
};

export default useFarmForm;
