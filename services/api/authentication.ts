import type { ApiClient, ApiSchemas } from "./types";

export async function postGoogleSignIn(
  client: ApiClient,
  idToken: string,
): Promise<ApiSchemas["SignInResult"]> {
  return (await client.post("/auth/google", { idToken })).data;
}

export async function postTokenRefresh(
  client: ApiClient,
  refreshToken: string,
): Promise<ApiSchemas["AccessToken"]> {
  return (
    await client.post(
      "/auth/refresh",
      {},
      { headers: { Authorization: `Bearer ${refreshToken}` } },
    )
  ).data;
}

export async function postSignOut(
  client: ApiClient,
  refreshToken: string,
): Promise<void> {
  await client.post(
    "/auth/sign-out",
    {},
    { headers: { Authorization: `Bearer ${refreshToken}` } },
  );
}
