import { AsyncLocalStorage } from "node:async_hooks";

/** One launch of the app. The simulated phones share Node's globals, so the async context tells them apart. */
export interface AppProcess {
  isAlive: boolean;
  device: { clockOffsetMs: number };
}

export const processStorage = new AsyncLocalStorage<AppProcess>();

export function runIfAlive(appProcess: AppProcess, callback: () => void) {
  if (appProcess.isAlive) {
    processStorage.run(appProcess, callback);
  }
}

function bindTimersToProcess<SetTimer extends (...args) => unknown>(
  setTimer: SetTimer,
) {
  return new Proxy(setTimer, {
    apply(_target, _this, [callback, delayMs]) {
      const appProcess = processStorage.getStore();
      return setTimer(
        appProcess ? () => runIfAlive(appProcess, callback) : callback,
        delayMs,
      );
    },
  });
}

/** Installs fake timers in which each process reads its device's clock, and a killed process's timers never fire. */
export function installProcessTimers(startTime: Date) {
  jest.useFakeTimers({ now: startTime });
  Date.now = () =>
    jest.now() + (processStorage.getStore()?.device.clockOffsetMs ?? 0);
  globalThis.setTimeout = bindTimersToProcess(setTimeout);
  globalThis.setInterval = bindTimersToProcess(setInterval);
}
