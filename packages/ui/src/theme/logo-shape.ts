/** The Ridgeboard mark: a gabled house in line art, with one solid slope from ridge to eave. */
export const LOGO_SHAPE = {
  size: 96,
  strokeWidth: 5,
  slopePath: "M31 19H65L90 52H56Z",
  outlinePath: "M6 52 31 19H65L90 52H56L31 19M13 43V77H83V52M49 43V77",
} as const;
