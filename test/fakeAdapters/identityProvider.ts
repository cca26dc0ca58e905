export function createFakeIdentityProvider() {
  const provider = {
    idToken: null as string | null,
    requestIdToken: async () => provider.idToken,
  };
  return provider;
}
