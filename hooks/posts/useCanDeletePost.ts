import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { getActiveGroups } from "@/services/database/queries/groups";
import type { Post } from "@/services/database/schema/posts";

/** A post's author and its group's admins may delete it and its comments. */
export function useCanDeletePost({ authorId, groupId }: Post): boolean {
  const { userId } = useSession();
  const groups = useDatabaseQuery(getActiveGroups);
  return (
    authorId === userId ||
    groups.some(({ id, role }) => id === groupId && role === "admin")
  );
}
