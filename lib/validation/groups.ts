import * as v from "valibot";

import { createTextSchema } from "./text";

export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_DESCRIPTION_LENGTH = 500;
export const MAX_GROUPS_PER_USER = 100;

export const groupFormSchema = v.object({
  name: createTextSchema({ minLength: 3, maxLength: MAX_GROUP_NAME_LENGTH }),
  description: createTextSchema({ maxLength: MAX_GROUP_DESCRIPTION_LENGTH }),
  requiresApproval: v.boolean(),
});

export type GroupFormValues = v.InferOutput<typeof groupFormSchema>;
