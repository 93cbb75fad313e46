export type MovementsTables = Record<never, never>;
