import { startFlaskServer } from "../../support/flaskServer";

export default async function startServer() {
  const { apiUrl, stopServer } = await startFlaskServer();
  process.env.CONTRACT_API_URL = apiUrl;
  globalThis.stopContractServer = stopServer;
}
