export interface Stand {
  standId: string;
  standNumber: number;
  standName: string;
}

export interface StandAssignment extends Stand {
  personId: string;
  /** A draw keeps the manual assignments. */
  isManual: boolean;
}

export function buildAssignment(
  { standId, standNumber, standName }: Stand,
  personId: string,
  isManual: boolean,
): StandAssignment {
  return { standId, standNumber, standName, personId, isManual };
}

function shuffleItems<Item>(
  items: Item[],
  getRandomNumber: () => number,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Keeps the manual `assignments`, and gives the other `stands` to the other `shooterIds` at random. */
export function drawStands(
  assignments: StandAssignment[],
  stands: Stand[],
  shooterIds: string[],
  getRandomNumber: () => number = Math.random,
): StandAssignment[] {
  const manualAssignments = assignments.filter(({ isManual }) => isManual);
  const freeStands = shuffleItems(
    stands.filter(
      (stand) =>
        !manualAssignments.some(({ standId }) => standId === stand.standId),
    ),
    getRandomNumber,
  );
  const unassignedIds = shuffleItems(
    shooterIds.filter(
      (id) => !manualAssignments.some(({ personId }) => personId === id),
    ),
    getRandomNumber,
  );
  return [
    ...manualAssignments,
    ...unassignedIds
      .slice(0, freeStands.length)
      .map((personId, index) =>
        buildAssignment(freeStands[index], personId, false),
      ),
  ];
}

/** Gives `stand` to `personId`. Its previous holder takes the stand that `personId` leaves, if any. */
export function assignStand(
  assignments: StandAssignment[],
  stand: Stand,
  personId: string,
): StandAssignment[] {
  const personAssignment = assignments.find(
    (assignment) => assignment.personId === personId,
  );
  const holderAssignment = assignments.find(
    ({ standId }) => standId === stand.standId,
  );
  const newAssignments = [
    ...assignments.filter(
      (assignment) =>
        assignment !== personAssignment && assignment !== holderAssignment,
    ),
    buildAssignment(stand, personId, true),
  ];
  if (
    personAssignment &&
    holderAssignment &&
    personAssignment !== holderAssignment
  ) {
    newAssignments.push(
      buildAssignment(personAssignment, holderAssignment.personId, true),
    );
  }
  return newAssignments;
}
