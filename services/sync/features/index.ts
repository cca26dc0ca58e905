export { accountsSync } from "./accounts";
export { huntsSync } from "./hunts";
