import { EventEmitter } from "node:events";

import type { FakeServer } from "./fakeServer";

export function copyAsJson(value) {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** The part of socket.io-client's Socket that the app uses, connected to a FakeServer in the same process. */
export class FakeSocket {
  connected = false;
  active = false;
  userId: string | undefined;
  readonly rooms = new Set<string>();
  private readonly emitter = new EventEmitter();

  constructor(
    private readonly server: FakeServer,
    private readonly getAccessToken: () => string,
    private readonly isReachable: () => boolean = () => true,
  ) {}

  on(eventName: string, listener) {
    this.emitter.on(eventName, listener);
    return this;
  }

  off(eventName: string, listener) {
    this.emitter.off(eventName, listener);
    return this;
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => this.performHandshake());
    return this;
  }

  disconnect(reason = "io client disconnect") {
    const wasConnected = this.connected;
    this.active = false;
    this.connected = false;
    this.rooms.clear();
    this.server.sockets.delete(this);
    if (wasConnected) {
      this.emitter.emit("disconnect", reason);
    }
    return this;
  }

  timeout() {
    return this;
  }

  emit(eventName: string, payload) {
    this.emitWithAck(eventName, payload).catch(() => undefined);
    return this;
  }

  async emitWithAck(eventName: string, payload) {
    if (!this.connected || !this.isReachable()) {
      throw new Error("operation has timed out");
    }
    return copyAsJson(
      this.server.eventHandlers.get(eventName)(this, copyAsJson(payload)),
    );
  }

  receiveEvent(eventName: string, payload) {
    const receivedPayload = copyAsJson(payload);
    if (this.isReachable()) {
      void Promise.resolve().then(() =>
        this.emitter.emit(eventName, receivedPayload),
      );
    }
  }

  private performHandshake() {
    if (!this.active || this.connected || !this.isReachable()) {
      return;
    }
    this.userId = this.server.accessTokens.get(this.getAccessToken());
    if (!this.userId) {
      this.active = false;
      this.emitter.emit("connect_error", new Error("invalid_token"));
      return;
    }
    this.connected = true;
    this.rooms.add(`user:${this.userId}`);
    this.server.sockets.add(this);
    this.emitter.emit("connect");
  }
}
