export function getPastTimestamp(ageS: number) {
  return new Date(Date.now() - ageS * 1000).toISOString();
}
