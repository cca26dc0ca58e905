export { accounts } from "./accounts";
export { common } from "./common";
export { notifications } from "./notifications";
export { observations } from "./observations";
export { sync } from "./sync";
