import type { CrashReporter } from "@/services/device/interfaces/crashReporter";

export function createCrashReporter(): CrashReporter {
  return { reportError: (error) => console.error(error) };
}
