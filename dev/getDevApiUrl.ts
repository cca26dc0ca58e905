export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? "8000"}`;
}
