import {
  useEffect, useEffectEvent, useMemo, useState,
} from 'react';
import useText from '../../i18n/useText';
import { showToast } from '../../components/display/toast';
import { distanceM } from '../../plots/geometry/distance';
import {
  addCorner, clearSketch, closeSketch, deleteCorner, MIN_CORNERS, moveCorner, reopenSketch, splitSide,
  tappedCorner,
} from '../../plots/walk/cornerEdits';
import { recordFix } from '../../plots/walk/recordFix';
import {
  isEdited, redo, sketchOf, undo,
} from '../../plots/walk/sketch';
import { NO_PLACE } from '../../redux/draftThunks';
import { readMarkerId } from './cornerMarkers';
import useRepeatCheck from './useRepeatCheck';

// A new reading can arrive between the halves of a double tap, this far from the one before.
const JITTER_M = 10;

/** The sketch with every action on it. `mode` is 'position', 'tap' or 'record'. */
const useBoundaryEditor = ({ draft, farm, change }, fix, gate) => {
  const { t } = useText();
  const isRepeat = useRepeatCheck();
  const stored = useMemo(() => sketchOf(farm?.polygon), [farm]);
  const sketch = draft.sketch ?? stored;
  const [mode, setMode] = useState('position');
  const [chosen, select] = useState(null);
  const selected = chosen < sketch.corners.length ? chosen : null;
  const recording = mode === 'record';

  // Each step starts from the store's sketch, not this render's, so that two quick steps both count.
  const edit = (step) => change((latest) => {
    const before = latest.sketch ?? stored;
    const after = step(before);
    return after === before ? {} : { sketch: after };
  });

  const record = useEffectEvent(() => {
    if (gate.passes) edit((current) => recordFix(current, fix));
  });
  useEffect(() => {
    if (recording) record();
  }, [recording, fix]);

  // A double tap would otherwise start a recording and pause it, or close the shape and open it.
  const once = (name, action) => () => isRepeat(name) || action();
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
    if (addCorner(sketch, corner) === sketch) showToast(t('boundary.sameCorner'), 'info');
    else edit((current) => addCorner(current, corner));
  };

  return {
    sketch,
    mode,
    recording,
    isWalking: mode !== 'tap' && !sketch.closed && selected === null,
    selected,
    select,
    selectNext: (by) => select((selected + by + sketch.corners.length) % sketch.corners.length),
    addPosition: () => gate.admit((corner) => {
      const last = sketch.corners[sketch.corners.length - 1];
      if (isRepeat('add') && last && distanceM(last.point, corner.point) < JITTER_M) return;
      if (!recording) setMode('position');
      add(corner);
    }),
    startTapping: () => setMode('tap'),
    toggleRecording: once('record', () => setMode(recording ? 'position' : 'record')),
    toggleClosed: once('close', () => {
      if (recording) setMode('position');
      edit(sketch.closed ? reopenSketch : closeSketch);
    }),
    moveToPosition: () => gate.admit((corner) => moveTo(selected, corner)),
    insertAfter: once('insert', () => insertAfter(selected)),
    deleteSelected: andDeselect((current) => deleteCorner(current, selected)),
    undo: andDeselect(undo),
    redo: andDeselect(redo),
    clear: andDeselect(clearSketch),
    accept: () => {
      setMode('position');
      change((latest) => (isEdited(latest.sketch)
        ? { sketch: { ...closeSketch(latest.sketch), acceptedAt: new Date().toISOString() } }
        // The stored boundary, taken as it is, also outranks a point captured since.
        : NO_PLACE));
    },

    pressMap: (point) => {
      if (selected !== null) moveTo(selected, tappedCorner(point));
      else if (mode === 'tap' && !sketch.closed) add(tappedCorner(point));
    },
    pressMarker: (id) => {
      const { isSide, index } = readMarkerId(id);
      const closes = mode === 'tap' && selected === null && !sketch.closed && sketch.corners.length >= MIN_CORNERS;
      if (recording) return;
      if (isSide) insertAfter(index);
      else if (index === 0 && closes) edit(closeSketch);
      else select(index === selected ? null : index);
    },
    moveMarker: (id, point) => moveTo(readMarkerId(id).index, tappedCorner(point)),
  };
};

export default useBoundaryEditor;
