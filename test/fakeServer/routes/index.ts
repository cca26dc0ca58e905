export { registerAccountsRoutes } from "./accounts";
export { registerFriendsRoutes } from "./friends";
export { registerGroupsRoutes } from "./groups";
export { registerHuntsRoutes } from "./hunts";
export { registerMapsRoutes } from "./maps";
export { registerMediaRoutes } from "./media";
export { registerTerritoriesRoutes } from "./territories";
