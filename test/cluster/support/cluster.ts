import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import {
  type Deployment,
  startDeployment,
} from "@/benchmarks/support/deployment";
import { LOOPBACK_HOST, waitForOutput } from "@/benchmarks/support/processes";
import { createApiUser } from "@/test/support/apiUsers";

import { startTcpProxy } from "./tcpProxy";

// DEV_SECRET_KEY of server/dev/settings.py.
const DEV_SECRET_KEY = "layon-development-secret-not-for-production";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type Worker = Awaited<ReturnType<typeof startWorker>>;

const stopFunctions: (() => unknown)[] = [];

/** Returns the output of `command`, one line per row. */
async function runPsql(databaseUrl: string, command: string) {
  const { stdout } = await promisify(execFile)("psql", [
    "--no-psqlrc",
    "--no-align",
    "--tuples-only",
    `--command=${command}`,
    databaseUrl,
  ]);
  return stdout.split("\n").filter(Boolean);
}

/** The production entry has no test login, so a development server with the same database and key issues the tokens. */
async function startSignInServer(deployment: Deployment) {
  Object.assign(deployment.environment, {
    SECRET_KEY: DEV_SECRET_KEY,
    API_HOST: LOOPBACK_HOST,
    API_PORT: "0",
  });
  const server = deployment.startModule([
    "dev",
    "--no-demo",
    "--no-periodic-tasks",
  ]);
  return (await waitForOutput(server, /ready on/)).split(" ").at(-1);
}

async function startPostgresqlProxy({ environment }: Deployment) {
  const [address] = await runPsql(
    environment.DATABASE_URL,
    "\\echo :HOST :PORT",
  );
  const [host, port] = address.split(" ");
  const proxy = await startTcpProxy(
    host.startsWith("/")
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port: Number(port) },
  );
  stopFunctions.push(proxy.stopProxy);
  const url = new URL(environment.DATABASE_URL);
  // These parameters take precedence over the URL's own host and port.
  url.searchParams.set("host", LOOPBACK_HOST);
  url.searchParams.set("port", String(proxy.port));
  environment.DATABASE_URL = url.href;
  return proxy;
}

async function startRedisProxy({ environment }: Deployment) {
  const { hostname, port } = new URL(environment.REDIS_URL);
  const proxy = await startTcpProxy({ host: hostname, port: Number(port) });
  stopFunctions.push(proxy.stopProxy);
  environment.REDIS_URL = `redis://${LOOPBACK_HOST}:${proxy.port}`;
  return proxy;
}

/** Closes each connection. A request queues a mail only if a mail server is configured. */
async function startMailServer({ environment }: Deployment) {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  stopFunctions.push(() => server.close());
  Object.assign(environment, {
    MAIL_HOST: LOOPBACK_HOST,
    MAIL_PORT: String((server.address() as AddressInfo).port),
    MAIL_SENDER: "layon@example.org",
  });
}

function startCelery(deployment: Deployment, celeryArguments: string[]) {
  const appArguments = ["celery", "--app=layon.worker", "--quiet"];
  deployment.startModule([...appArguments, ...celeryArguments]).stdout.resume();
}

/** Each worker has its own port, as in docs/deployment.md, so a client's address determines its worker. */
async function startWorker(deployment: Deployment, logPath: string) {
  const { apiUrl, getWorkerPids } = await deployment.startGunicorn([
    "--workers=1",
    "--capture-output",
    `--error-logfile=${logPath}`,
  ]);
  return { apiUrl, getPid: async () => (await getWorkerPids())[0] };
}

/** Starts two gunicorn workers, a Celery worker and beat, which reach PostgreSQL and Redis through proxies. */
export async function startCluster() {
  const deployment = await startDeployment();
  // Stopped before the proxies, because a Celery worker may not exit while Redis is unreachable.
  stopFunctions.push(deployment.stopDeployment);
  const directory = await mkdtemp(join(tmpdir(), "layon-cluster-"));
  stopFunctions.push(() => rm(directory, { recursive: true }));
  const databaseUrl = deployment.environment.DATABASE_URL;
  const logPath = join(directory, "cluster.log");

  const signInUrl = await startSignInServer(deployment);
  const postgresql = await startPostgresqlProxy(deployment);
  const redis = await startRedisProxy(deployment);
  await startMailServer(deployment);
  startCelery(deployment, [
    "worker",
    "--concurrency=1",
    `--logfile=${logPath}`,
  ]);
  startCelery(deployment, [
    "beat",
    `--schedule=${join(directory, "schedule")}`,
    `--logfile=${logPath}`,
  ]);
  const workers = await Promise.all([
    startWorker(deployment, logPath),
    startWorker(deployment, logPath),
  ]);

  return {
    workers,
    postgresql,
    redis,
    /** The user's `api` calls the first worker. */
    async createUser() {
      const user = await createApiUser({ baseURL: signInUrl });
      user.api.defaults.baseURL = workers[0].apiUrl;
      return user;
    },
    /** Bypasses the proxy. */
    executeSql: (statement: string) => runPsql(databaseUrl, statement),
    readLog: () => readFile(logPath, "utf8"),
  };
}

/** Also stops a cluster whose start failed halfway. */
export async function stopCluster() {
  for (const stopFunction of stopFunctions.splice(0)) {
    await stopFunction();
  }
}
