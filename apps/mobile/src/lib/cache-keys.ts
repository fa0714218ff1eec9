/** One root for each feature. A feature builds its keys on it: `[...cacheKeys.events, id]`. */
export const cacheKeys = {
  me: ['me'],
  points: ['points'],
  redemptions: ['redemptions'],
  transfer: ['transfer'],
  ranking: ['ranking'],
  checkups: ['checkups'],
  events: ['events'],
  surveys: ['surveys'],
  courses: ['courses'],
  notices: ['notices'],
} as const
