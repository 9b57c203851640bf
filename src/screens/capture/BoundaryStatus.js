import useText from '../../i18n/useText';
import { levelOf } from '../../plots/checks/catalogue';
import AccuracyBadge from './AccuracyBadge';
import LocationNotice, { needsNotice } from './LocationNotice';
import Readout from './Readout';

// What the user must not miss comes first; beside a finding's own advice, routine hints are left out.
const hintOf = ({
  sketch, mode, recording, selected,
}, finding, gate) => {
  if (selected !== null) return 'selected';
  if (recording && !gate.passes) return 'waiting';
  if (finding) return finding.code === 'self-intersection' && !recording ? 'crossing' : null;
  return sketch.closed ? 'closed' : mode;
};

/** The running area, the first thing wrong with the shape, and any trouble with the GPS. */
const BoundaryStatus = ({
  editor, review: { areaHa, findings: [finding] }, location, gate,
}) => {
  const { t, area, message } = useText();
  const lacksLocation = editor.isWalking && needsNotice(location);
  const hint = !lacksLocation && hintOf(editor, finding, gate);
  const corners = t('boundary.corners', { count: editor.sketch.corners.length });
  // The map marks a crossing, so its sentence needs no coordinates here.
  const isCrossing = finding?.code === 'self-intersection';

  return (
    <>
      <Readout
        figure={areaHa > 0 ? `${area(areaHa)} · ${corners}` : corners}
        badge={<AccuracyBadge location={location} gate={gate} />}
        problem={finding && {
          tone: levelOf(finding.code) === 'warning' ? 'warning' : 'error',
          text: isCrossing ? t('boundary.crossing') : message(finding),
          isShort: isCrossing,
        }}
        hint={hint && t(`boundary.hints.${hint}`, { corner: editor.selected + 1, limit: gate.limitM })}
      />
      {lacksLocation && <LocationNotice location={location} wayOn={t('boundary.wayOn')} />}
    </>
  );
};

export default BoundaryStatus;
