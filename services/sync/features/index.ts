export { accountsSync } from "./accounts";
