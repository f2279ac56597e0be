export const HOME_LAYOUTS = [
  { id: 'magazine', name: 'Magazine' },
  { id: 'ticket', name: 'Ticket' },
  { id: 'mood', name: 'Mood' },
] as const;
