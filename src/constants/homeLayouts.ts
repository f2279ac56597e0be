import type { ListName } from '@/types/film';

export const HOME_LAYOUTS = [
  { id: 'magazine', name: 'Magazine' },
  { id: 'ticket', name: 'Ticket' },
  { id: 'mood', name: 'Mood' },
] as const;

/** The list that Home opens on. */
export const FIRST_LIST: ListName = 'trending';
