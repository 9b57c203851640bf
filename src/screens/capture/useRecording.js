import { useEffect, useEffectEvent, useRef } from 'react';
import { Vibration } from 'react-native';
import { openAtGap } from '../../plots/walk/gapEdits';
import { missFix, recordFix } from '../../plots/walk/recordFix';

// Felt in a pocket, and told apart without looking.
const BUZZ = { stopped: [0, 400, 200, 400], started: 150 };

export const buzzStopped = () => Vibration.vibrate(BUZZ.stopped);

/**
 * Feeds the fixes to `edit` while the mode is 'record', and buzzes when they fail. In the mode 'return' it
 * waits for the walker to reach a gap, and then calls `onReturned`.
 */
const useRecording = ({
  mode, fix, passes, edit, onReturned,
}) => {
  const wasTaking = useRef(false);
  const takeFix = useEffectEvent(() => {
    const isTaking = mode === 'record' && passes;
    if (isTaking) edit((sketch) => recordFix(sketch, fix));
    else if (mode === 'record') {
      if (wasTaking.current) buzzStopped();
      edit(missFix);
    } else if (mode === 'return' && passes && edit((sketch) => openAtGap(sketch, fix.point)).trail) {
      Vibration.vibrate(BUZZ.started);
      onReturned();
    }
    wasTaking.current = isTaking;
  });
  useEffect(() => takeFix(), [mode, fix]);
};

export default useRecording;
