/** The Ridgeboard mark: a roof's rafters in line art, meeting at a solid ridge board. */
export const LOGO_SHAPE = {
  size: 96,
  strokeWidth: 5,
  raftersPath: "M29 30 7 73H89L67 30M29 30 51 73M48 30 70 73",
  ridgePath: "M24 20H72a4 4 0 0 1 4 4v6a4 4 0 0 1-4 4H24a4 4 0 0 1-4-4v-6a4 4 0 0 1 4-4Z",
} as const;
