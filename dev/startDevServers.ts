import { existsSync } from "node:fs";

import concurrently from "concurrently";

if (existsSync(".env")) {
  process.loadEnvFile();
}

const expoEnvironment = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_PUBLIC_API_PORT: process.env.API_PORT ?? "8000",
};

const { result } = concurrently(
  [
    { name: "api", command: "npm run --silent dev:server" },
    {
      name: "phone",
      command: "expo start dev/phone --dev-client --scheme layon --port 8081",
      env: expoEnvironment,
    },
    {
      name: "preview",
      command: "expo start dev --port 8082",
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

result.catch(() => {
  process.exitCode = 1;
});
