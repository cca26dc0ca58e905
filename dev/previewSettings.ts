/** Reads a JSON value that a Playwright test, or a developer in the console, put in localStorage to control a stand-in. */
export function readPreviewSetting<Value>(name: string): Value | null {
  return JSON.parse(localStorage.getItem(`layon.preview.${name}`) ?? "null");
}

export function writePreviewSetting(name: string, value: unknown): void {
  localStorage.setItem(`layon.preview.${name}`, JSON.stringify(value));
}
