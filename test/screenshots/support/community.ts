import { HOUR_MS } from "@/lib/time";
import { createFriendship } from "@/test/support/api/friends";
import { addGroupMember, createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import {
  createComment,
  createPost,
  likePost,
  uploadPhoto,
} from "@/test/support/api/posts";

export const PHOTO_PATHS = ["dawn", "autumn", "winter", "dusk"].map(
  (name) => `assets/images/landscape-${name}.webp`,
);
export const LONG_NAME = "Marie-Hélène de La Rochefoucauld-Doudeau";
export const LONG_TEXT =
  "Première neige dans le Jura. Partis à l’aube avec les deux setters, nous avons remonté toute la combe sans un arrêt. Vers midi, Naya s’est figée au bord d’une coupe, la tête haute, et Oslo a patronné à vingt mètres. La bécasse est partie derrière un épicéa, sans me laisser la moindre chance. Nous l’avons relevée deux fois avant de lui laisser la montagne. Retour à la nuit, trempés et heureux.";

function getPastTimestamp(hourCount: number) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

export async function createCommunity(
  createUser,
  {
    readerName = "Mathieu Roche",
    authorName = "Claire Martin",
    groupName = "ACCA du Val",
  } = {},
) {
  const [mathieu, claire, yann] = await Promise.all(
    [readerName, authorName, "Yann Berthet"].map((name) => createUser(name)),
  );
  const group = await createGroup(claire, { name: groupName });
  await addGroupMember(claire, group.id, mathieu);
  await addGroupMember(claire, group.id, yann);
  await createFriendship(yann, mathieu);
  await createHuntDay(mathieu);
  await createPost(yann, {
    text: LONG_TEXT,
    audience: "friends",
    createdAt: getPastTimestamp(25),
  });
  const post = await createPost(claire, {
    text: "Brume sur la Combe ce matin. Trois chevreuils au gagnage, à quarante mètres du mirador.",
    audience: "group",
    groupId: group.id,
    mediaKeys: await Promise.all(
      PHOTO_PATHS.slice(0, 3).map((path) => uploadPhoto(claire, path)),
    ),
    createdAt: getPastTimestamp(2),
  });
  await Promise.all([mathieu, yann].map((user) => likePost(user, post.id)));
  const comment = await createComment(
    yann,
    post.id,
    "Superbe lumière. Le vieux brocard était avec eux ?",
  );
  await createComment(
    claire,
    post.id,
    "Oui, en lisière. Il a déjà perdu ses bois.",
  );
  return { mathieu, claire, yann, group, post, comment };
}
