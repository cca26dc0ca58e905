export { accountsSync } from "./accounts";
export { friendsSync } from "./friends";
export { groupsSync } from "./groups";
export { huntsSync } from "./hunts";
export { mapsSync } from "./maps";
export { notificationsSync } from "./notifications";
export { observationsSync } from "./observations";
export { territoriesSync } from "./territories";
