export function createFakeDialer() {
  const calledNumbers: string[] = [];
  return {
    calledNumbers,
    startCall: async (phoneNumber: string) =>
      void calledNumbers.push(phoneNumber),
    composeTextMessage: async () => undefined,
  };
}
