import type { AxiosInstance } from "axios";

import type { components } from "./schema";

export type ApiSchemas = components["schemas"];
export type ApiClient = AxiosInstance;
