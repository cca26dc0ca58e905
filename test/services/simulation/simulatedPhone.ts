import type { Database } from "sql.js";

import { createSqlJsConnection } from "@/dev/sqlJsConnection";
import { createServices, type Services } from "@/services/services";
import { createFakeAdapters } from "@/test/fakeAdapters";
import type { FakeRequest, FakeServer } from "@/test/fakeServer/fakeServer";
import type { ApiUser } from "@/test/support/apiUsers";
import { advanceTime, TEST_CONFIGURATION } from "@/test/support/phone";

import { type AppProcess, processStorage } from "./appProcess";
import type { Write } from "./facts";
import { createFaultyTransport, RELIABLE_EXCHANGE } from "./faultyTransport";

const SIGN_IN_DURATION_MS = 10;

/** A device whose storage, clock and network outlive the processes of the app. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  /** Applied to successive requests, cyclically. */
  exchanges = [RELIABLE_EXCHANGE];
  /** The user's last write to each subject. */
  readonly writes = new Map<string, Write>();
  /** The recordedAt of each fix that the server must store. */
  readonly fixTimestamps = new Set<string>();
  readonly adapters = createFakeAdapters();
  private appProcess: AppProcess = { isAlive: false, device: this };
  private services: Services;
  private readonly lateRequests: FakeRequest[] = [];
  private requestCount = 0;
  private idCount = 0;

  constructor(
    readonly server: FakeServer,
    readonly user: ApiUser,
    private readonly sqliteDatabase: Database,
  ) {}

  get session() {
    return this.services.authentication.store.getState().session;
  }

  runInApp<Result>(callback: () => Result) {
    return processStorage.run(this.appProcess, callback);
  }

  /** Kills the running process, which gets no chance to clean up, and starts another. */
  async restartApp() {
    this.appProcess.isAlive = false;
    this.appProcess = { isAlive: true, device: this };
    await this.runInApp(() => {
      this.services = createServices({
        ...this.adapters,
        configuration: TEST_CONFIGURATION,
        idGenerator: { createId: () => this.createId() },
        sqliteDriver: {
          ...this.adapters.sqliteDriver,
          openDatabase: async () => createSqlJsConnection(this.sqliteDatabase),
        },
        transport: createFaultyTransport(
          this.server,
          this.appProcess,
          () => this.exchanges[this.requestCount++ % this.exchanges.length],
          this.lateRequests,
        ),
      });
      return this.services.authentication.restoreSession();
    });
  }

  /** Signs in over a reliable network. */
  async signIn() {
    const { exchanges } = this;
    this.exchanges = [RELIABLE_EXCHANGE];
    this.adapters.identityProvider.idToken = this.user.idToken;
    await Promise.all([
      this.runInApp(this.services.authentication.signIn),
      advanceTime(SIGN_IN_DURATION_MS),
    ]);
    this.exchanges = exchanges;
  }

  /** Passes to the server, newest first, the requests that were still on the network when the app abandoned them. */
  deliverLateRequests() {
    for (const request of this.lateRequests.splice(0).reverse()) {
      this.server.handleRequest(request);
    }
  }

  releaseResources() {
    this.appProcess.isAlive = false;
    this.sqliteDatabase.close();
  }

  /** Sequential, so that rows sort the same way on each run of a seed. */
  private createId() {
    return `${this.user.displayName}-${this.idCount++}`;
  }
}
