export default function stopServer() {
  return globalThis.stopContractServer();
}
