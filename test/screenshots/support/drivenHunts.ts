import { createAcceptedHuntDay, startLiveHunt } from "@/test/support/api/hunts";
import { sendFix } from "@/test/support/api/live";
import * as rosterApi from "@/test/support/api/roster";
import { createDemoTerritory } from "@/test/support/api/territories";
import type { ApiUser } from "@/test/support/apiUsers";

const HUNTER_NAMES = [
  "Claire Martin",
  "Marie-Bernadette de La Tour-Châteauneuf",
  "Yann Berthet",
  "Luc Perrin",
];
const FIRST_NAMES =
  "Anne Bernard Chloé Denis Élise François Gilles Hélène Jean-Baptiste Louise".split(
    " ",
  );
const LAST_NAMES = [
  "Aubert",
  "Chevalier",
  "Fontaine",
  "Guillaume",
  "Morel",
  "de La Tour-Châteauneuf-Vic",
];

type UserFactory = (displayName: string) => Promise<ApiUser>;

export async function createUnpreparedHunt(createUser: UserFactory) {
  const organiser = await createUser("Mathieu Roche");
  const hunters = await Promise.all(
    HUNTER_NAMES.map((name) => createUser(name)),
  );
  const { id: territoryId, features } = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, hunters, {
    territoryId,
  });
  return { id, organiser, hunters, features };
}

export async function createPreparedHunt(createUser: UserFactory) {
  const { id, organiser, hunters, features } =
    await createUnpreparedHunt(createUser);
  const [claire, marie, yann, luc] = hunters;
  const drive = features.find(({ name }) => name === "Les Ronciers");
  const stands = features.filter(({ standNumber }) => standNumber);
  for (const person of [organiser, ...hunters]) {
    const role = person === luc ? "beater" : "shooter";
    await rosterApi.saveRosterEntry(organiser, id, person.id, {
      role,
      attendance: "present",
      isLicenceChecked: person !== luc,
    });
  }
  await rosterApi.addGuest(organiser, id, "Marcel Vuillet", {
    role: "dog_handler",
    attendance: "present",
  });
  await rosterApi.addGuest(organiser, id, "Henri Dumas", {
    attendance: "absent",
  });
  await rosterApi.saveBriefing(organiser, id);
  await rosterApi.acknowledgeBriefing(claire, id);
  const assignments = [claire, marie, yann, organiser].map((person, index) => ({
    personId: person.id,
    stand: stands[index],
  }));
  await rosterApi.saveStandPlan(organiser, id, drive, assignments);
  await rosterApi.saveCheckIn(claire, id, {
    driveId: drive.id,
    personId: claire.id,
    standId: stands[0].id,
  });
  await rosterApi.saveCheckIn(marie, id, {
    driveId: drive.id,
    personId: marie.id,
    standId: stands[5].id,
  });
  await startLiveHunt(organiser, id);
  await sendFix(claire, id, { lat: 46.7125, lon: 5.6615 });
  await sendFix(luc, id, { lat: 46.7045, lon: 5.669 });
  return { id, organiser, hunter: yann, features };
}

/** Creates a hunt day with 60 invitees, of whom 52 have accepted. */
export async function createLargeHunt(createUser: UserFactory) {
  const organiser = await createUser("Mathieu Roche");
  const invitees: ApiUser[] = [];
  for (const firstName of FIRST_NAMES) {
    for (const lastName of LAST_NAMES) {
      invitees.push(await createUser(`${firstName} ${lastName}`));
    }
  }
  const { id } = await createAcceptedHuntDay(
    organiser,
    invitees.filter((_, index) => index % 8 !== 2),
    {
      territoryId: (await createDemoTerritory(organiser)).id,
      inviteeIds: invitees.map((invitee) => invitee.id),
    },
  );
  return { id, organiser };
}
