import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Starts the development server on a free port and a temporary database. */
export async function startFlaskServer(extraArguments = ["--no-demo"]) {
  const serverProcess = spawn(
    "poetry",
    [
      "-C",
      "server",
      "run",
      "python",
      "-m",
      "dev",
      "--temporary",
      ...extraArguments,
    ],
    {
      env: { ...process.env, API_HOST: "127.0.0.1", API_PORT: "0" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exit = once(serverProcess, "exit");

  async function stopServer() {
    serverProcess.kill("SIGTERM");
    await exit;
  }

  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const apiUrl = /ready on (\S+)/.exec(line)?.[1];
    if (apiUrl) {
      return { apiUrl, stopServer };
    }
  }
  throw new Error(
    `The server exited with code=${(await exit)[0]} before it was ready`,
  );
}
