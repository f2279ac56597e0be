import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { foldCase } from '@/utils/text';

const MAX_RECENT_QUERIES = 10;

const storedSchema = z
  .object({ queries: z.array(z.object({ text: z.string(), at: z.string() })) })
  .catch({ queries: [] });

/** Newest first. */
export const useRecentQueries = create<z.infer<typeof storedSchema>>()(
  persist(() => storedSchema.parse(undefined), {
    name: 'recentQueries',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: stored => storedSchema.parse(stored),
  }),
);

/** `halfTyped` is an earlier query that this one grew from, and takes the place of. */
export function rememberQuery(text: string, halfTyped = text) {
  const replaced = [text, halfTyped].map(foldCase);
  useRecentQueries.setState(({ queries }) => ({
    queries: [
      { text, at: new Date().toISOString() },
      ...queries.filter(query => !replaced.includes(foldCase(query.text))),
    ].slice(0, MAX_RECENT_QUERIES),
  }));
}

export const forgetRecentQueries = () =>
  useRecentQueries.setState({ queries: [] });
