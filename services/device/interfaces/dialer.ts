/** Opens the system's phone or messages app. Each method rejects if the device cannot. */
export interface Dialer {
  startCall(phoneNumber: string): Promise<void>;
  composeTextMessage(phoneNumber: string, body: string): Promise<void>;
}
