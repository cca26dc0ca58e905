export const HUNT_ROLES = [
  "shooter",
  "beater",
  "dog_handler",
  "companion",
] as const;

export type HuntRole = (typeof HUNT_ROLES)[number];

/** Whether the person walks through the drive. */
export function isBeater({ role }: { role: HuntRole }): boolean {
  return role === "beater" || role === "dog_handler";
}
