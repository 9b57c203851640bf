import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { editsOf } from '../../plots/mend/mends';
import { eachInSteps } from '../../plots/steps';
import { useRecords } from '../../redux/hooks';
import { runSteps } from '../../services/runSteps';

/** The mend that changes one farm, or null where `after` is. */
export const changeOf = (farm, after) => after && { before: [farm], after: [after] };

/**
 * A task that stores mends so that they can be undone as one. `apply(action, items, mendOf)` resolves to
 * whether it finished; `action` is a key of `mend.done`, and `mendOf(item)` may be null.
 */
const useMend = (siteId) => {
  const { t } = useText();
  const records = useRecords();
  const task = useTask();

  const apply = (action, items, mendOf = (mend) => mend) => task.run(async ({ onProgress, signal }) => {
    const mends = [];
    const edits = [];
    await runSteps(eachInSteps(items, (item) => {
      const mend = mendOf(item);
      if (!mend) return;
      mends.push(mend);
      edits.push(...editsOf(mend));
    }, 0, 0.5), { onProgress, signal });
    const count = mends.length;
    if (count === 0) {
      showToast(t('mend.nothingToDo'), 'info');
      return;
    }
    const [{ before: [farm], beside }] = mends;
    const whom = count === 1 && { name: farm.farmerName, farmIds: [farm.id, beside?.id].filter(Boolean) };
    await records.mendFarms(siteId, edits, { action, count, ...whom }, {
      signal, onProgress: (share) => onProgress(0.5 + share / 2),
    });
    showToast(t(`mend.done.${action}`, { count }));
  });

  return { ...task, apply };
};

export default useMend;
