import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Follows `text` once typing pauses, so that a query does not run on every keystroke. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}
