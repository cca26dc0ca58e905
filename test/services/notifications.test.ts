import {
  countUnreadNotifications,
  getNotifications,
} from "@/services/database/queries/notifications";
import { markNotificationsRead } from "@/services/operations/notifications";
import { notificationsPull } from "@/services/sync/features/notifications";
import { addNotification } from "@/test/fakeServer/routes/notifications";
import { dropWrites } from "@/test/support/interceptors";
import { createSignedInPhone, type Phone } from "@/test/support/phone";

async function receiveNotification(phone: Phone, values = {}) {
  const notification = addNotification(
    phone.server,
    phone.session.userId,
    values,
  );
  await phone.session.pulls.runPull(notificationsPull);
  return notification;
}

test("a notification read offline is marked on the server after reconnection", async () => {
  const phone = await createSignedInPhone();
  const { id } = await receiveNotification(phone);
  await phone.setConnected(false);

  markNotificationsRead(phone.session, [id]);
  await phone.setConnected(true);

  expect((await phone.user.api.get("/notifications")).data).toMatchObject([
    { isRead: true },
  ]);
});

test("a pull adds a notification without undoing an unsent read mark", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropWrites;
  markNotificationsRead(phone.session, [(await receiveNotification(phone)).id]);

  await receiveNotification(phone);

  expect(countUnreadNotifications(phone.session.database)).toBe(1);
});

test("a notification whose actor is deleted is listed", async () => {
  const phone = await createSignedInPhone();

  await receiveNotification(phone, { actor: null });

  expect(getNotifications(phone.session.database)).toMatchObject([
    { actor: null },
  ]);
});

test("a pull skips an unknown kind", async () => {
  const phone = await createSignedInPhone();

  await receiveNotification(phone, { kind: "unknown_kind" });

  expect(getNotifications(phone.session.database)).toEqual([]);
});
