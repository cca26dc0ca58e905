import type { Dialer } from "@/services/device/interfaces/dialer";

/** Only logs, since a browser may pass a tel: link to a paired phone, which would call the emergency services. */
export function createDialer(): Dialer {
  return {
    async startCall(phoneNumber) {
      console.warn(`Simulated call to phoneNumber=${phoneNumber}`);
    },
    async composeTextMessage(phoneNumber) {
      console.warn(`Simulated text message to phoneNumber=${phoneNumber}`);
    },
  };
}
