export const BASE_LAYERS = [
  "satellite",
  "cadastre",
  "topographic",
  "relief",
] as const;

export type BaseLayer = (typeof BASE_LAYERS)[number];
