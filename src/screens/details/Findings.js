import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import { showToast } from '../../components/display/toast';
import useText from '../../i18n/useText';
import { keepsOutOfEuFile, validationOf } from '../../plots/checks/catalogue';
import { reviseFarm } from '../../plots/checks/revise';
import { acceptancesIn, releasing, takingBack } from '../../plots/mend/decisions';
import {
  hasSafeRepair, safeRepairOf, takenPlotIds, withAxesMended,
} from '../../plots/mend/mends';
import { proposalsFor } from '../../plots/mend/proposals';
import useOpenSite from '../../redux/useOpenSite';
import { runSteps } from '../../services/runSteps';
import { AcceptOneSheet } from '../mend/decisionSheets';
import ProposalSheet from '../mend/ProposalSheet';
import UndoLine from '../mend/UndoLine';
import useLastMend from '../mend/useLastMend';
import useMend, { changeOf } from '../mend/useMend';
import DoubleNotice from './DoubleNotice';
import { mendsFor } from './mends';

/**
 * Each finding of a farm in plain words, with what it means for the EU file and the actions that mend it.
 * `onOpenFarm(id)` shows another farm, and `onMerged(id)` the one that this farm has become part of.
 */
const Findings = ({
  farm, findings, onOpenFarm, onMerged = onOpenFarm,
}) => {
  const { t, message, failure } = useText();
  const { navigate } = useNavigation();
  const { siteId, id: farmId } = farm;
  const { survey, contents } = useOpenSite(siteId);
  const mending = useMend(siteId);
  const lastMend = useLastMend(siteId);
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);
  if (!survey) return null;

  const change = (action, after) => mending.apply(action, [changeOf(farm, after)]);
  const openForm = (start) => () => navigate('FarmForm', { siteId, farmId, start });
  const propose = (finding) => mending.run(async (control) => {
    const chosen = await runSteps(proposalsFor(farm, finding, survey.get(finding.otherId)), control);
    const isSafe = keepsOutOfEuFile(finding) && hasSafeRepair(farm);
    const proposals = [...(isSafe ? [safeRepairOf(farm, takenPlotIds(survey))] : []), ...chosen]
      .map((mend) => ({ mend, label: t(`mend.choices.${mend.beside === farm ? 'keepStrip' : mend.kind}`) }));
    if (proposals.length > 0) setAsked({ proposals });
    else showToast(t('mend.noProposal'), 'info');
  });
  const actions = {
    editFarm: openForm(),
    mapBoundary: openForm('boundary'),
    editBoundary: openForm('boundary'),
    capturePoint: openForm('point'),
    openOther: ({ otherId }) => onOpenFarm(otherId),
    repair: propose,
    removeSpike: propose,
    giveStrip: propose,
    axes: (finding) => change('axes', withAxesMended(farm, finding.mend)),
    useComputedSize: () => change('size', reviseFarm(farm, { declaredSize: null }).farm),
    release: () => change('release', releasing(farm)),
    accept: (finding) => setAsked({ finding }),
  };
  const labelOf = (name, finding) => t(`details.mends.${name === 'axes' ? finding.mend : name}`);
  const harmless = findings.some(keepsOutOfEuFile) ? 'details.letsIn' : 'details.goesIn';
  const accepted = acceptancesIn(survey, farm);

  return (
    <>
      {mending.error && <Notice tone="error" message={failure(mending.error)} />}
      {mending.progress > 0 && <ProgressBar label={t('mend.working')} progress={mending.progress} />}
      {lastMend?.farmIds?.includes(farmId) && <UndoLine siteId={siteId} mend={lastMend} />}
      <DoubleNotice farm={farm} contents={contents} onOpenFarm={onOpenFarm} onMerged={onMerged} />
      {findings.length === 0 && <Notice tone="ok" message={t(accepted.length > 0 ? 'details.readyAsAccepted' : 'details.ready')} />}
      {findings.map((finding) => (
        <Notice
          key={`${finding.code} ${finding.otherId}`}
          tone={validationOf([finding])}
          title={t(keepsOutOfEuFile(finding) ? 'details.keepsOut' : harmless)}
          message={message(finding)}
          actions={mendsFor(farm, finding).map((name) => ({
            label: labelOf(name, finding), onPress: () => actions[name](finding),
          }))}
        />
      ))}
      {accepted.map((entry) => (
        <Notice
          key={`${entry.code} ${entry.basis}`}
          title={t('details.accepted', { warning: t(`findingTitles.${entry.code}`, { defaultValue: entry.code }) })}
          message={entry.note}
          actions={[{
            label: t('details.mends.takeBack'),
            onPress: () => change('takeBack', takingBack(farm, (other) => other === entry)),
          }]}
        />
      ))}
      {asked?.proposals && <ProposalSheet siteId={siteId} action="repair" proposals={asked.proposals} onDone={close} onClose={close} />}
      {asked?.finding && (
        <AcceptOneSheet action="accept" farm={farm} finding={asked.finding} survey={survey} message={message(asked.finding)} onDone={close} onClose={close} />
      )}
    </>
  );
};

export default Findings;
