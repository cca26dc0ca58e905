export { accounts } from "./accounts";
export { common } from "./common";
export { sync } from "./sync";
