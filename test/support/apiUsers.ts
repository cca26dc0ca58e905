import { randomUUID } from "node:crypto";

import axios, { type CreateAxiosDefaults } from "axios";

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;

/** Signs a new user in through the API and completes their profile. `api` sends their access token. */
export async function createApiUser(
  clientOptions: CreateAxiosDefaults,
  displayName = "Mathieu Roche",
  country = "FR",
) {
  const subject = randomUUID();
  const account = {
    subject,
    email: `${subject}@example.org`,
    name: displayName,
  };
  const anonymousApi = axios.create(clientOptions);
  const { idToken } = (await anonymousApi.post("/dev/id-token", account)).data;
  const { accessToken, refreshToken, user } = (
    await anonymousApi.post("/auth/google", { idToken })
  ).data;
  const api = axios.create({
    ...clientOptions,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  await api.patch("/me", { country });
  return {
    id: user.id as string,
    displayName,
    account,
    idToken,
    accessToken,
    refreshToken,
    api,
  };
}
