import { useRef } from 'react';

const REPEAT_MS = 500;

/** `isRepeat(name)` notes a press, and tells whether it is the second half of a double tap. */
const useRepeatCheck = () => {
  const last = useRef(null);
  return (name) => {
    const before = last.current;
    last.current = { name, at: Date.now() };
    return before?.name === name && Math.abs(last.current.at - before.at) < REPEAT_MS;
  };
};

export default useRepeatCheck;
