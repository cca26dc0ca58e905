export const colors = {
  primary: "#1F6B45",
  primarySoft: "#E0F0E4",
  primaryTint: "#9CCFAE",
  accent: "#FF7A1F",
  accentText: "#B8430A",
  accentSoft: "#FDEBD3",
  accentTint: "#FBD9A8",
  danger: "#C21F1F",
  dangerSoft: "#FCE7E5",
  text: "#101512",
  textSecondary: "#5C645F",
  background: "#F3F4F1",
  backgroundTransparent: "#F3F4F100",
  surface: "#FFFFFF",
  border: "#E2E6E2",
  borderStrong: "#C9CFCA",
  skeleton: "#E9ECE8",
  ownPosition: "#2F7BF5",
  stalePosition: "#6E756F",
  scrim: "rgba(16, 21, 18, 0.5)",
  overlay: "rgba(16, 21, 18, 0.72)",
  shadow: "rgba(16, 21, 18, 0.18)",
  transparent: "transparent",
} as const;

export type ColorName = keyof typeof colors;

/** Fill and content colours of badges, icon tiles and notices. */
export const tones = {
  primary: { fill: "primarySoft", content: "primary" },
  accent: { fill: "accentSoft", content: "accentText" },
  danger: { fill: "dangerSoft", content: "danger" },
  neutral: { fill: "background", content: "textSecondary" },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { fill: "#E0F0E4", content: "#1F6B45" },
  { fill: "#FDEBD3", content: "#9A3A08" },
  { fill: "#DFEAF8", content: "#1F4F8F" },
  { fill: "#EFE4F6", content: "#6A3591" },
  { fill: "#F1EED3", content: "#665C12" },
] as const;

export const googleColors = {
  blue: "#4285F4",
  green: "#34A853",
  yellow: "#FBBC05",
  red: "#EA4335",
  border: "#747775",
} as const;
