import { readdirSync } from "node:fs";

import drizzleConfig from "@/drizzle.config";

/** Returns the exports of every module of the phone's schema, by name. */
export function loadSchemaExports() {
  const directory = drizzleConfig.schema as string;
  const schemaModules = readdirSync(directory).map((fileName) =>
    jest.requireActual(`@/${directory}/${fileName}`),
  );
  return Object.assign({}, ...schemaModules);
}
