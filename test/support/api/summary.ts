import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

import { createAcceptedHuntDay, endHunt, startLiveHunt } from "./hunts";
import { createReport } from "./live";
import { addGuest, logDrive, saveRosterEntry, saveStandPlan } from "./roster";
import { createDemoTerritory } from "./territories";

const FIRST_NAMES = [
  "René",
  "Élodie",
  "Luc",
  "Sophie",
  "Gérard",
  "Anne",
  "Paul",
];
const LAST_NAMES = ["Faure", "Aubert", "Dumas", "Lejeune", "Girard"];
const STAND_NAMES = [
  "Le gros chêne",
  "Mirador du layon",
  "Carrefour",
  "La coulée",
  "Le ruisseau",
];
const LONG_NAME = "Marie-Bernadette de La Tour-Châteauneuf";
const GUEST_NAMES = [
  LONG_NAME,
  "=<b>Jean</b> & fils",
  ...FIRST_NAMES.flatMap((firstName) =>
    LAST_NAMES.map((lastName) => `${firstName} ${lastName}`),
  ),
];
const STAND_COUNT = 14;
const PRESENT_ENTRY = {
  attendance: "present",
  isLicenceChecked: true,
} as const;

function getPastTimestamp(ageMinutes: number) {
  return new Date(Date.now() - ageMinutes * 60_000).toISOString();
}

async function addGuestsAndDrives(organiser: ApiUser, huntDayId: string) {
  const guestIds: string[] = [];
  for (const [index, name] of GUEST_NAMES.entries()) {
    const entry =
      index < STAND_COUNT
        ? PRESENT_ENTRY
        : ({
            role: "beater",
            attendance: index % 9 ? "present" : "absent",
          } as const);
    guestIds.push(await addGuest(organiser, huntDayId, name, entry));
  }
  const assignments = guestIds.slice(0, STAND_COUNT).map((personId, index) => ({
    personId,
    stand: {
      id: randomUUID(),
      name: STAND_NAMES[index % STAND_NAMES.length],
      standNumber: index + 1,
    },
  }));
  for (const { name, ageMinutes } of [
    { name: "Les Ronciers", ageMinutes: 330 },
    { name: "La Combe", ageMinutes: 150 },
  ]) {
    const drive = { id: randomUUID(), name };
    await saveStandPlan(organiser, huntDayId, drive, assignments);
    await logDrive(organiser, huntDayId, drive, {
      startedAt: getPastTimestamp(ageMinutes),
      endedAt: getPastTimestamp(ageMinutes - 110),
    });
  }
}

/** An ended hunt with 40 people on its roster, two drives and reports of every kind. */
export async function createEndedDrivenHunt(
  createUser: (displayName: string) => Promise<ApiUser>,
) {
  const organiser = await createUser("Mathieu Roche");
  const claire = await createUser("Claire Martin");
  const yann = await createUser("Yann Berthet");
  const territory = await createDemoTerritory(organiser);
  const { id } = await createAcceptedHuntDay(organiser, [claire, yann], {
    territoryId: territory.id,
    startsAt: getPastTimestamp(360),
  });
  for (const user of [organiser, claire, yann]) {
    await saveRosterEntry(organiser, id, user.id, PRESENT_ENTRY);
  }
  await startLiveHunt(organiser, id, getPastTimestamp(356));
  await addGuestsAndDrives(organiser, id);

  const reports = [
    {
      hunterId: claire.id,
      kind: "seen",
      species: "wild_boar",
      count: 11,
      lat: 46.7135,
      lon: 5.6625,
    },
    {
      species: "wild_boar",
      sex: "male",
      weightKg: 82.5,
      tagNumber: "SAI 1207",
      lat: 46.7078,
      lon: 5.6712,
    },
    {
      guestName: LONG_NAME,
      species: "wild_boar",
      count: 2,
      lat: 46.7052,
      lon: 5.6655,
    },
    {
      hunterId: yann.id,
      tagNumber: "CHI 2041",
      sex: "female",
      lat: 46.7148,
      lon: 5.6705,
    },
    {
      hunterId: claire.id,
      kind: "wounded",
      note: "Parti vers le ruisseau, indices marqués",
      lat: 46.7128,
      lon: 5.6785,
    },
    { kind: "missed", species: "red_fox", lat: 46.7048, lon: 5.6775 },
  ];
  for (const [index, report] of reports.entries()) {
    await createReport(organiser, id, {
      ...report,
      createdAt: getPastTimestamp(310 - 47 * index),
    });
  }
  await endHunt(organiser, id);
  return { organiser, invitee: claire, huntDayId: id as string };
}
