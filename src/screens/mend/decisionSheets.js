// Each sheet takes `{ siteId, farms, onDone, onClose }`.
import { useCallback, useMemo, useState } from 'react';
import ChipGroup from '../../components/controls/ChipGroup';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import TextField from '../../components/fields/TextField';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { canAccept } from '../../plots/checks/accepted';
import {
  acceptancesIn, accepting, holdingBack, releasing, takingBack,
} from '../../plots/mend/decisions';
import { withAxesMended } from '../../plots/mend/mends';
import { eachInSteps } from '../../plots/steps';
import useOpenSite from '../../redux/useOpenSite';
import { SentLotsNotice } from '../lots/FarmLots';
import MendSheet from './MendSheet';
import useMend, { changeOf } from './useMend';

const MAX_NOTE_LENGTH = 200;

/** Stores `decide(farm, note)` for `farms`, with the texts under `mend.<action>`. */
const DecisionSheet = ({
  siteId, action, farms, decide, asksNote = false, isCounting = false, onDone, onClose, children,
}) => {
  const { t } = useText();
  const mending = useMend(siteId);
  const [note, setNote] = useState('');
  const [isTried, setIsTried] = useState(false);
  const lacksNote = asksNote && !note.trim();
  const say = (key) => t(`mend.${action}.${key}`, { count: Math.max(1, farms.length) });
  const confirm = async () => {
    setIsTried(true);
    if (lacksNote) return;
    if (await mending.apply(action, farms, (farm) => changeOf(farm, decide(farm, note.trim())))) onDone();
  };
  return (
    <MendSheet
      mending={mending}
      title={say('title')}
      confirmLabel={say('confirm')}
      disabled={farms.length === 0}
      onConfirm={confirm}
      onClose={onClose}
    >
      {children}
      <AppText variant="small" tone="muted">{say(farms.length > 0 || isCounting ? 'effect' : 'none')}</AppText>
      {asksNote && farms.length > 0 && (
        <TextField
          label={say('note')}
          value={note}
          onChangeText={setNote}
          onSubmitEditing={confirm}
          maxLength={MAX_NOTE_LENGTH}
          error={isTried && lacksNote && say('noteMissing')}
        />
      )}
    </MendSheet>
  );
};

const codesOf = (findings) => findings.map(({ code }) => code);

function* farmsByKind(farms, kindsOf) {
  const groups = new Map();
  yield* eachInSteps(farms, (farm) => new Set(kindsOf(farm)).forEach((kind) => {
    if (!groups.has(kind)) groups.set(kind, []);
    groups.get(kind).push(farm);
  }));
  return [...groups].sort(([, some], [, others]) => others.length - some.length);
}

/**
 * The same for the farms of one kind: `code` at first. `kindsOf(farm)` is memoised, and gives keys of the
 * texts under `titles`.
 */
const KindSheet = ({
  farms, code, kindsOf, titles = 'findingTitles', label = 'mend.kindOfWarning', decide, ...props
}) => {
  const { t, number } = useText();
  const [chosen, setChosen] = useState(code);
  const kinds = useSteps(useMemo(() => () => farmsByKind(farms, kindsOf), [farms, kindsOf]));
  const groups = kinds.result ?? [];
  const [kind, ofKind = []] = groups.find(([name]) => name === chosen) ?? groups[0] ?? [];
  return (
    <DecisionSheet
      {...props}
      farms={ofKind}
      isCounting={!kinds.result}
      decide={(farm, note) => decide(farm, kind, note)}
    >
      {!kinds.result && <ProgressBar label={t('mend.looking')} progress={kinds.progress} />}
      {kind && (
        <ChipGroup
          label={t(label)}
          options={groups.map(([value, { length }]) => ({ value, label: `${t(`${titles}.${value}`)} (${number(length)})` }))}
          value={kind}
          onChange={setChosen}
        />
      )}
    </DecisionSheet>
  );
};

export const AcceptSheet = (props) => {
  const { siteId } = props;
  const { survey } = useOpenSite(siteId);
  const kindsOf = useCallback((farm) => codesOf(survey.findingsOf(farm.id).filter(canAccept)), [survey]);
  const decide = (farm, kind, note) => (
    accepting(farm, survey.findingsOf(farm.id).filter(({ code }) => code === kind), note, survey)
  );
  return <KindSheet {...props} action="accept" asksNote kindsOf={kindsOf} decide={decide} />;
};

const mendsOf = (findings) => findings.flatMap(({ mend }) => mend ?? []);

/** Swaps the axes, or changes a sign, of the farms that this would bring home. */
export const AxesSheet = (props) => {
  const { siteId } = props;
  const { survey } = useOpenSite(siteId);
  const kindsOf = useCallback((farm) => mendsOf(survey.findingsOf(farm.id)), [survey]);
  return (
    <KindSheet {...props} action="axes" kindsOf={kindsOf} titles="details.mends" label="mend.axes.choose" decide={withAxesMended} />
  );
};

/** Accepts one `finding` of one farm, which `message` words. `action` is 'accept' or 'keepBoth'. */
export const AcceptOneSheet = ({
  farm, finding, survey, message, ...props
}) => (
  <DecisionSheet
    {...props}
    siteId={farm.siteId}
    farms={[farm]}
    asksNote
    decide={(_, note) => accepting(farm, [finding], note, survey)}
  >
    {message ? <AppText>{message}</AppText> : null}
  </DecisionSheet>
);

const takeBackKind = (farm, kind) => takingBack(farm, ({ code }) => code === kind);

export const TakeBackSheet = (props) => {
  const { siteId } = props;
  const { survey } = useOpenSite(siteId);
  const kindsOf = useCallback((farm) => codesOf(acceptancesIn(survey, farm)), [survey]);
  return <KindSheet {...props} action="takeBack" kindsOf={kindsOf} decide={takeBackKind} />;
};

export const HoldSheet = ({ farms, ...props }) => {
  const free = useMemo(() => farms.filter((farm) => !farm.heldBack), [farms]);
  return (
    <DecisionSheet {...props} action="hold" farms={free} asksNote decide={holdingBack}>
      <SentLotsNotice farms={free} />
    </DecisionSheet>
  );
};

export const ReleaseSheet = ({ farms, ...props }) => (
  <DecisionSheet {...props} action="release" farms={farms.filter((farm) => farm.heldBack)} decide={releasing} />
);
