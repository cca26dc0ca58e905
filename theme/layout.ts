import { colors } from "./colors";

export const spacing = {
  cardMargin: 8,
  gap: 8,
  cardPadding: 16,
  sheetMargin: 20,
  textMargin: 24,
} as const;
export const radii = {
  card: 20,
  button: 20,
  sheet: 24,
  field: 17,
  tile: 15,
  badge: 8,
  round: 999,
} as const;
export const sizes = {
  button: 54,
  liveButton: 64,
  field: 52,
  row: 56,
  chip: 40,
  roundButton: 44,
  touchTarget: 48,
} as const;
export const durationsMs = { dialog: 100, sheet: 240, camera: 280 } as const;
export const floatingShadow = {
  boxShadow: `0 2px 10px ${colors.shadow}`,
} as const;
export const PRESSED_OPACITY = 0.7;
