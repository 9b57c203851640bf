import useText from '../../i18n/useText';
import { levelOf } from '../../plots/checks/catalogue';
import { isEdited } from '../../plots/walk/sketch';
import { nearestGapEnd } from '../../plots/walk/unwalked';
import AccuracyBadge from './AccuracyBadge';
import LocationNotice, { isBlocked, needsNotice } from './LocationNotice';
import Readout from './Readout';
import Way from './Way';

// The map marks these, so a few words will do, and leave it in view.
const SHORT_TEXTS = { 'self-intersection': 'boundary.crossing', 'side-not-walked': 'boundary.unwalked' };

// What the user must not miss comes first; beside a finding's own advice, routine hints are left out.
const hintOf = ({
  sketch, mode, recording, selected,
}, finding, gate, hasWeakCorner) => {
  if (selected !== null) return 'selected';
  if (recording && !gate.passes) return 'waiting';
  if (mode === 'return') return 'return';
  if (finding?.code === 'side-not-walked' && recording) return 'gap';
  if (finding) return finding.code === 'self-intersection' && !recording ? 'crossing' : null;
  if (sketch.closed) return hasWeakCorner ? 'weak' : 'closed';
  return mode;
};

/** The running area, the first thing wrong with the shape, the way to go, and any trouble with the GPS. */
const BoundaryStatus = ({
  editor, review: { areaHa, findings: [finding], toMend }, location, gate, knownPlace, hasWeakCorner,
}) => {
  const { t, area, message } = useText();
  const { fix } = location;
  const { sketch, recording, selected } = editor;
  const lacksLocation = editor.isWalking && needsNotice(location);
  const hint = !lacksLocation && hintOf(editor, finding, gate, hasWeakCorner);
  const corners = t('boundary.corners', { count: sketch.corners.length });
  const short = SHORT_TEXTS[finding?.code];
  const isReturning = editor.mode === 'return';
  const canMend = finding?.code === 'side-not-walked' && !recording && selected === null;
  const gapEnd = fix && isReturning && nearestGapEnd(toMend, fix.point);

  return (
    <>
      <Readout
        figure={areaHa > 0 ? `${area(areaHa)} · ${corners}` : corners}
        badge={<AccuracyBadge location={location} gate={gate} />}
        problem={finding && !isReturning && {
          tone: levelOf(finding.code) === 'warning' ? 'warning' : 'error',
          text: short ? t(short, finding.params) : message(finding),
          isShort: Boolean(short),
        }}
        hint={hint && t(`boundary.hints.${hint}`, { corner: selected + 1, limit: gate.limitM })}
        actions={canMend ? [
          { label: t('boundary.walkGap'), disabled: isBlocked(location), onPress: editor.walkGap },
          { label: t('boundary.confirmGap', { length: Math.round(toMend[0].lengthM) }), onPress: editor.confirmGap },
        ] : []}
      >
        {gapEnd && <Way fix={fix} point={gapEnd.point} to="gap" />}
        {fix && knownPlace && !isReturning && !isEdited(sketch) && <Way fix={fix} point={knownPlace} to="plot" />}
      </Readout>
      {lacksLocation && <LocationNotice location={location} wayOn={t('boundary.wayOn')} />}
    </>
  );
};

export default BoundaryStatus;
