import { useMemo, useRef, useState } from 'react';
import useText from '../../i18n/useText';
import { showToast } from '../../components/display/toast';
import {
  addCorner, clearSketch, closeSketch, deleteCorner, MIN_CORNERS, moveCorner, reopenSketch, splitSide,
  tappedCorner,
} from '../../plots/walk/cornerEdits';
import { confirmGap } from '../../plots/walk/gapEdits';
import { endRecording } from '../../plots/walk/recordFix';
import {
  isEdited, redo, sameCorners, sketchOf, undo,
} from '../../plots/walk/sketch';
import { NO_PLACE } from '../../redux/draftChanges';
import { readMarkerId } from './cornerMarkers';
import useRecording, { buzzStopped } from './useRecording';

/** The draft's sketch, and `edit(step)`, which stores what a step makes of it and returns that. */
const useSketch = ({ draft, farm, change }) => {
  const stored = useMemo(() => sketchOf(farm?.polygon, farm?.unwalkedSides), [farm]);
  // It grows every second, which is too often to store the whole draft.
  const trail = useRef(undefined);
  // Undone steps are kept for Redo, but only while the stored boundary is the one that they began on.
  const sketchIn = ({ sketch }) => (
    isEdited(sketch) || (sketch && sameCorners(sketch.corners, stored.corners)) ? sketch : stored
  );

  const edit = (step) => {
    let result;
    // Each step starts from the store's sketch, not this render's, so that two quick steps both count.
    change((latest) => {
      const before = sketchIn(latest);
      result = step({ ...before, trail: trail.current });
      const { trail: nextTrail, ...after } = result;
      trail.current = nextTrail;
      if (after.past === before.past) return {};
      return { sketch: { ...after, unchanged: sameCorners(after.corners, stored.corners) } };
    });
    return result;
  };
  return [sketchIn(draft), edit];
};

/** The sketch with every action on it. `mode` is 'position', 'tap', 'record', or 'return' to a gap. */
const useBoundaryEditor = (work, fix, gate) => {
  const { t } = useText();
  const [sketch, edit] = useSketch(work);
  const [mode, setMode] = useState('position');
  const [chosen, select] = useState(null);
  const selected = chosen < sketch.corners.length ? chosen : null;
  const recording = mode === 'record' || mode === 'return';
  const isTapping = mode === 'tap' && !sketch.closed;
  useRecording({
    mode, fix, passes: gate.passes, edit, onReturned: () => setMode('record'),
  });

  const switchTo = (next) => {
    edit(endRecording);
    setMode(next);
  };
  const andDeselect = (step) => () => {
    select(null);
    edit(step);
  };
  const insertAfter = (index) => {
    edit((current) => splitSide(current, index));
    select(index + 1);
  };
  const moveTo = (index, corner) => edit((current) => moveCorner(current, index, corner));
  const add = (corner) => {
    const { closed, past } = edit((current) => addCorner(current, corner));
    if (past === sketch.past) showToast(t('boundary.sameCorner'), 'info');
    if (closed && recording) {
      setMode('position');
      buzzStopped();
    }
  };
  const andStopRecording = (step) => () => {
    if (recording) setMode('position');
    edit((current) => endRecording(step(current)));
  };
  const close = andStopRecording(closeSketch);

  return {
    sketch,
    mode,
    recording,
    isTapping,
    isWalking: recording || (mode !== 'tap' && !sketch.closed && selected === null),
    selected,
    select,
    selectNext: (by) => select((selected + by + sketch.corners.length) % sketch.corners.length),
    addPosition: () => gate.admit((corner) => {
      if (mode !== 'record') setMode('position');
      add(corner);
    }),
    startTapping: () => switchTo('tap'),
    toggleRecording: () => switchTo(recording ? 'position' : 'record'),
    walkGap: () => switchTo('return'),
    confirmGap: () => edit(confirmGap),
    toggleClosed: sketch.closed ? andStopRecording(reopenSketch) : close,
    moveToPosition: () => gate.admit((corner) => moveTo(selected, corner)),
    insertAfter: () => insertAfter(selected),
    deleteSelected: andDeselect((current) => deleteCorner(current, selected)),
    undo: andDeselect(undo),
    redo: andDeselect(redo),
    clear: andDeselect(clearSketch),
    accept: () => {
      close();
      work.change((latest) => (isEdited(latest.sketch)
        ? { sketch: { ...latest.sketch, acceptedAt: new Date().toISOString() } }
        // The stored boundary, taken as it is, also outranks a point captured since.
        : NO_PLACE));
    },

    pressMap: (point) => {
      if (selected !== null) moveTo(selected, tappedCorner(point));
      else if (isTapping) add(tappedCorner(point));
    },
    pressMarker: (id) => {
      const { isSide, index } = readMarkerId(id);
      if (recording) return;
      if (isSide) insertAfter(index);
      else if (isTapping && selected === null && index === 0 && sketch.corners.length >= MIN_CORNERS) close();
      else select(index);
    },
    moveMarker: (id, point) => moveTo(readMarkerId(id).index, tappedCorner(point)),
  };
};

export default useBoundaryEditor;
