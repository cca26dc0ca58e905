/** The default "page" mode returns to the same photo whenever the finger stops before it lifts, however far it moved. */
export const CAROUSEL_SNAPPING = {
  snapMode: "nearest",
  snapMomentum: 0.2,
  overscrollEnabled: false,
} as const;
