// Types only: the schemas themselves are in `@nightlife/core/schemas`, so that Home loads no zod.
export type * from './schemas';

export * from './limits';
export * from './parties/genres';
export * from './parties/run';
export * from './parties/search';
export * from './people/age';
export * from './people/nameplates';
export * from './posts/media';
export * from './posts/visibility';
export * from './reminders/marks';
export * from './reminders/plan';
export * from './reminders/queue';
export * from './reminders/reconcile';
export * from './reminders/words';
export * from './rooms/geofence';
export * from './rooms/hours';
export * from './rooms/hoursNotation';
export * from './rooms/status';
export * from './text';
export * from './time/calendar';
export * from './time/instant';
export * from './time/nights';
export * from './time/words';
export * from './time/zone';
