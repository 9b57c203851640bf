import { useMemo, useState } from 'react';
import Notice from '../../components/display/Notice';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { SAME_PLACE, farmsAround, findDoubles } from '../../plots/mend/doubles';
import { mergeOf } from '../../plots/mend/mends';
import { AcceptOneSheet } from '../mend/decisionSheets';
import ProposalSheet from '../mend/ProposalSheet';

/** Offers to merge a farm with its double. Nothing where it has none. */
const DoubleNotice = ({
  farm, contents, onOpenFarm, onMerged,
}) => {
  const { t } = useText();
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);
  const search = useSteps(useMemo(() => () => (
    findDoubles(farmsAround(contents.survey, farm), (...pair) => pair.some(({ id }) => id === farm.id))
  ), [contents, farm]));
  const double = search.result?.[0];
  const other = double && (double.keep.id === farm.id ? double.drop : double.keep);

  const propose = () => {
    const older = { label: t('mend.merge.older'), mend: mergeOf(double) };
    const newer = { label: t('mend.merge.newer'), mend: mergeOf(double, true) };
    setAsked({ proposals: older.mend.losses.length > 0 ? [older, newer] : [older] });
  };
  const onMade = ({ after: [merged] }) => {
    close();
    if (merged.id !== farm.id) onMerged(merged.id);
  };

  return (
    <>
      {double && (
        <Notice
          title={t('details.double')}
          message={t(`details.doubleOf.${other.geometryType}`, { name: other.farmerName })}
          actions={[
            { label: t('details.mends.merge'), onPress: propose },
            { label: t('details.mends.openDouble'), onPress: () => onOpenFarm(other.id) },
            { label: t('details.mends.keepBoth'), onPress: () => setAsked({ finding: { ...SAME_PLACE, otherId: other.id } }) },
          ]}
        />
      )}
      {asked?.proposals && <ProposalSheet siteId={farm.siteId} action="merge" proposals={asked.proposals} onDone={onMade} onClose={close} />}
      {asked?.finding && (
        <AcceptOneSheet action="keepBoth" farm={farm} finding={asked.finding} survey={contents.survey} onDone={close} onClose={close} />
      )}
    </>
  );
};

export default DoubleNotice;
