import { useEffect, useRef } from 'react';
import { rememberQuery } from '@/store/recentQueries';
import { foldCase } from '@/utils/text';

/** Decomposed, a half-built Korean syllable or a bare vowel starts its finished form. */
const startsWith = (text: string, start: string) =>
  foldCase(text).normalize('NFD').startsWith(foldCase(start).normalize('NFD'));

/**
 * Remembers each query that finds something. While one query is being typed or rubbed out,
 * only its longest form stays.
 */
export function useQueryMemory(typed: string, successful: string) {
  const run = useRef<{ typed: string; remembered?: string }>({ typed });

  useEffect(() => {
    const before = run.current.typed;
    const carriesOn =
      typed.trim() !== '' &&
      (startsWith(typed, before) || startsWith(before, typed));
    run.current = carriesOn ? { ...run.current, typed } : { typed };
  }, [typed]);

  useEffect(() => {
    const { remembered } = run.current;
    if (!successful || (remembered && startsWith(remembered, successful)))
      return;
    const grew = remembered && startsWith(successful, remembered);
    rememberQuery(successful, grew ? remembered : undefined);
    run.current.remembered = successful;
  }, [successful]);
}
