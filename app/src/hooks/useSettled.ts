import { useEffect, useState } from 'react';

/** The text once typing has paused, so that a search asks the server once. */
export function useSettled(text: string, pause = 300): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pause);
    return () => clearTimeout(timer);
  }, [text, pause]);
  return settled;
}
