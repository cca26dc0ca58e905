export { registerAccountsRoutes } from "./accounts";
export { registerMediaRoutes } from "./media";
