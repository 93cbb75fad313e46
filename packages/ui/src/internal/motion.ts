export const ENTER_DURATION_MS = 220;
export const EXIT_DURATION_MS = 160;
