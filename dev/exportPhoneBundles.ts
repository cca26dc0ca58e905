import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|test)\/|node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;

function checkBundle(platform: string): void {
  const directory = path.join("dist/_expo/static/js", platform);
  const [sourceMapName] = readdirSync(directory).filter((fileName) =>
    fileName.endsWith(".map"),
  );
  const bundlePath = path.join(directory, path.basename(sourceMapName, ".map"));
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  if (!sources.includes("/index.tsx")) {
    throw new Error(`The ${platform} source map does not list /index.tsx`);
  }
  const developmentModules = sources.filter((source) =>
    DEVELOPMENT_MODULE_PATTERN.test(source),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(", ")}`,
    );
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has byteCount=${byteCount}, over ${MAX_BUNDLE_BYTES}`,
    );
  }
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOption =
  process.platform === "linux" && process.arch === "arm64"
    ? "--no-bytecode"
    : "";
execSync(
  `expo export --platform android --platform ios --source-maps ${bytecodeOption}`,
  { stdio: "inherit" },
);
["android", "ios"].forEach(checkBundle);
