import * as v from "valibot";

import { CodedError } from "@/services/api/errors";

export function parseInput<Values>(
  schema: v.GenericSchema<Values>,
  values: Values,
): Values {
  const result = v.safeParse(schema, values);
  if (!result.success) {
    throw new CodedError(
      "invalid_input",
      `Invalid fields: ${result.issues.map((issue) => v.getDotPath(issue)).join(", ")}`,
    );
  }
  return result.output;
}
