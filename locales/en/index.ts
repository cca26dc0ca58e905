export { accounts } from "./accounts";
export { common } from "./common";
export { friends } from "./friends";
export { groups } from "./groups";
export { hunts } from "./hunts";
export { notifications } from "./notifications";
export { observations } from "./observations";
export { sync } from "./sync";
