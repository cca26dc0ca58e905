import moment from "moment-timezone";

import { addGroupMember, createGroup } from "@/test/support/api/groups";
import {
  answerInvitation,
  createAcceptedHuntDay,
  createHuntDay,
  endHunt,
  startLiveHunt,
} from "@/test/support/api/hunts";
import {
  createDemoTerritory,
  createTerritory,
} from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";

const MEMBER_NAMES = [
  "Claire Martin",
  "Sophie Aubert",
  "Yann Berthet",
  "Paul Girard",
  "Henri Dumas",
  "Marie-Hélène de La Rochefoucauld-Doudeau",
];

function getStartTimestamp(dayOffset: number) {
  return moment
    .tz("Europe/Paris")
    .add(dayOffset, "days")
    .startOf("day")
    .hour(8)
    .minute(30)
    .toISOString();
}

/** Returns an organiser with past, coming, cancelled and community hunt days. */
export async function createClubAgenda(
  createUser: (name: string) => Promise<ApiUser>,
) {
  const [user, anne, ...members] = await Promise.all(
    ["Mathieu Roche", "Anne Lejeune", ...MEMBER_NAMES].map((name) =>
      createUser(name),
    ),
  );
  const { id: territoryId } = await createDemoTerritory(user);
  const { id: groupId } = await createGroup(user);
  await Promise.all(
    members.map((member) => addGroupMember(user, groupId, member)),
  );

  const drivenHunt = await createAcceptedHuntDay(user, members.slice(0, 3), {
    startsAt: getStartTimestamp(1),
    territoryId,
    groupId,
    inviteeIds: members.map(({ id }) => id),
    notes:
      "Café à la cabane dès 7 h 45. Gilet orange obligatoire, repas tiré du sac.",
  });
  await answerInvitation(members[3], drivenHunt.id, "declined");
  const openDay = await createHuntDay(user, {
    title: "Journée découverte",
    startsAt: getStartTimestamp(16),
    groupId,
    isCommunityEvent: true,
  });
  await answerInvitation(anne, openDay.id, "requested");
  const pastHunt = await createAcceptedHuntDay(user, members, {
    title: "Battue du Nouvel An",
    startsAt: getStartTimestamp(-5),
    territoryId,
  });
  await startLiveHunt(user, pastHunt.id, pastHunt.startsAt);
  await endHunt(user, pastHunt.id, pastHunt.endsAt);

  await createHuntDay(anne, {
    title: "Poussée en Ardenne",
    startsAt: getStartTimestamp(8),
    territoryId: (await createTerritory(anne, "Bois de Freyr")).id,
    inviteeIds: [user.id],
  });
  await createHuntDay(anne, {
    title:
      "Grande battue de la Saint-Hubert des chasseurs de la Haute-Lesse et de la Semois",
    startsAt: getStartTimestamp(2),
    groupId: (
      await createGroup(anne, { name: "Conseil cynégétique de la Haute-Lesse" })
    ).id,
    isCommunityEvent: true,
  });
  const cancelledHunt = await createAcceptedHuntDay(anne, [user], {
    title: "Passée aux canards",
    startsAt: getStartTimestamp(30),
  });
  await anne.api.post(`/hunt-days/${cancelledHunt.id}/cancel`);
  return user;
}
