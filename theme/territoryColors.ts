export const thumbnailColors = {
  background: "#1C3D2A",
  drives: ["#7DB8F5", "#FF7A1F", "#F2CF5B", "#C9A0EC"],
} as const;
