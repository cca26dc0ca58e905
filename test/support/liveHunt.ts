import { SECOND_MS } from "@/lib/time";
import { bufferedFixes } from "@/services/database/schema/live";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { startSharing } from "@/services/operations/live";
import { createServices } from "@/services/services";

import { createLiveHunt } from "./api/hunts";
import {
  advanceTime,
  createServerUser,
  createSignedInPhone,
  type Phone,
} from "./phone";

// About 1.1 m.
const WALKING_DEGREES_PER_S = 0.00001;

/** A phone whose user has accepted Claire Martin's hunt. */
export async function createInviteePhone(createHunt = createLiveHunt) {
  const phone = await createSignedInPhone();
  defineLocationTask(phone.services);
  const organiser = await createServerUser(phone.server, "Claire Martin");
  const { id: huntDayId } = await createHunt(organiser, [phone.user]);
  await advanceTime();
  const { locationTask } = phone.adapters;
  let lat = 46.7;

  return {
    phone,
    organiser,
    huntDayId,
    locationTask,
    getServerFixes: () => [...phone.server.getTable("positionFixes").values()],
    /** Advances the time by `intervalS` and delivers a position, `positionCount` times. */
    async deliverPositions(
      positionCount: number,
      { intervalS = 15, isMoving = true } = {},
    ) {
      for (let index = 0; index < positionCount; index += 1) {
        await advanceTime(intervalS * SECOND_MS);
        lat += isMoving ? intervalS * WALKING_DEGREES_PER_S : 0;
        await locationTask.deliverPosition({ lat });
      }
      await advanceTime();
    },
  };
}

export async function createSharingPhone(createHunt = createLiveHunt) {
  const context = await createInviteePhone(createHunt);
  startSharing(context.phone.session, context.huntDayId);
  await advanceTime();
  return context;
}

export function getBufferedFixes(phone: Phone) {
  return phone.session.database.select().from(bufferedFixes).all();
}

/** Replaces the app's process with one that the system has started only to run the location task. */
export async function restartHeadless(phone: Phone) {
  phone.adapters.deviceMonitor.setForeground(false);
  phone.services.authentication.stopSync();
  await advanceTime();
  phone.adapters.locationTask.isStarted = true;
  phone.services = createServices(phone.adapters);
  defineLocationTask(phone.services);
}
