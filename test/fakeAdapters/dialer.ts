export function createFakeDialer() {
  const dialer = {
    calledNumbers: [] as string[],
    textMessages: [] as { phoneNumber: string; body: string }[],
    async startCall(phoneNumber: string) {
      dialer.calledNumbers.push(phoneNumber);
    },
    async composeTextMessage(phoneNumber: string, body: string) {
      dialer.textMessages.push({ phoneNumber, body });
    },
  };
  return dialer;
}
