export { registerAccountsRoutes } from "./accounts";
export { registerFriendsRoutes } from "./friends";
export { registerGroupsRoutes } from "./groups";
export { registerMediaRoutes } from "./media";
