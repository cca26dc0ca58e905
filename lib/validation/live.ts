import * as v from "valibot";

import { createTextSchema } from "./text";

const MAX_MESSAGE_LENGTH = 500;

export const messageFormSchema = v.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH }),
});
