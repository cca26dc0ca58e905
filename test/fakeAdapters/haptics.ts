export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
