import type { FakeSocket } from "./fakeSocket";

export interface FakeRequest {
  method: string;
  path: string;
  /** "<sign-in id>.<random id>" */
  token?: string;
  /** The X-Write-Sequence header. */
  writeSequence?: string;
  query?;
  body?;
}

export interface FakeResponse {
  status: number;
  data?;
  headers?: Record<string, string>;
}

type RouteHandler = (
  request: FakeRequest & { userId: string; params: Record<string, string> },
) => FakeResponse;
type EventHandler = (socket: FakeSocket, payload) => unknown;

export function createErrorResponse(
  status: number,
  code: string,
  fields?: Record<string, string[]>,
): FakeResponse {
  return { status, data: { code, message: code, fields } };
}

/** An in-memory Layon API. The modules in routes/ add its behaviour; test/contract keeps it in step with Flask. */
export class FakeServer {
  /** User ids by token. Clearing a map expires its tokens. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, string>();
  readonly sockets = new Set<FakeSocket>();
  readonly eventHandlers = new Map<string, EventHandler>();
  clockOffsetMs = 0;
  private readonly tables = new Map();
  private readonly routes: {
    method: string;
    pattern: RegExp;
    handler: RouteHandler;
    isAnonymous: boolean;
  }[] = [];

  getTimestamp() {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  /** Returns a Map of rows by id. */
  getTable(name: string) {
    if (!this.tables.has(name)) {
      this.tables.set(name, new Map());
    }
    return this.tables.get(name);
  }

  /** Returns false if `writeId` was already recorded, which identifies a replay. */
  recordWrite(writeId: string) {
    const writeIds = this.getTable("writeIds");
    const isNew = !writeIds.has(writeId);
    writeIds.set(writeId, true);
    return isNew;
  }

  addRoute(
    method: string,
    path: string,
    handler: RouteHandler,
    { isAnonymous = false } = {},
  ) {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    this.routes.push({ method, pattern, handler, isAnonymous });
  }

  emitToRoom(room: string, eventName: string, payload: unknown) {
    for (const socket of this.sockets) {
      if (socket.rooms.has(room)) {
        socket.receiveEvent(eventName, payload);
      }
    }
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const route = this.routes.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(request.path),
    );
    if (!route) {
      // Not 404, on which a pull would delete its local rows.
      return createErrorResponse(501, "server_error");
    }
    const userId = this.accessTokens.get(request.token);
    if (!userId && !route.isAnonymous) {
      return createErrorResponse(401, "invalid_token");
    }
    const params = route.pattern.exec(request.path).groups;
    return this.enforceWriteOrder(request, () =>
      route.handler({ ...request, userId, params }),
    );
  }

  private enforceWriteOrder(
    { token, writeSequence }: FakeRequest,
    runHandler: () => FakeResponse,
  ): FakeResponse {
    if (!writeSequence) {
      return runHandler();
    }
    const sequenceNumbers = this.getTable("writeSequences");
    const [signInId] = token.split(".");
    const [entityKey, sequenceNumber] = writeSequence.split("=");
    const rowKey = `${signInId}:${entityKey}`;
    if (sequenceNumbers.get(rowKey) > Number(sequenceNumber)) {
      return createErrorResponse(409, "write_superseded");
    }
    const response = runHandler();
    if (response.status < 400) {
      sequenceNumbers.set(rowKey, Number(sequenceNumber));
    }
    return response;
  }
}
