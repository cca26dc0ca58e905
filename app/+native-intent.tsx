/** On Android the router also receives Google's sign-in redirect, which is not a route. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (path.includes("oauthredirect")) {
    return initial ? "/" : null;
  }
  return path;
}
