export function createFakeHaptics() {
  return { playLightImpact: () => undefined };
}
