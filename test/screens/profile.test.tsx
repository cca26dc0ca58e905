import { act, screen } from "expo-router/testing-library";

import { HOUR_MS } from "@/lib/time";
import { getDraft, saveDraft } from "@/stores/draftStore";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { addNotification } from "@/test/fakeServer/routes/notifications";
import { fetchOwnObservations } from "@/test/support/api/observations";
import {
  createPhone,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";

const GPS_POSITION = { lat: 46.005, lon: 5.005, accuracyM: 8 };

async function setGpsPosition(phone: Phone, position: typeof GPS_POSITION) {
  act(() => phone.adapters.positionProvider.setPosition(position));
  await advanceAppTime();
}

async function fillObservationForm(phone: Phone, position = GPS_POSITION) {
  await renderApp(phone, "/observations/new");
  await setGpsPosition(phone, position);
  await pressElement(screen.getByRole("radio", { name: "Incident" }));
}

test("an accuracy above 100 m blocks submission until the pin is confirmed", async () => {
  await fillObservationForm(await createSignedInPhone(), {
    ...GPS_POSITION,
    accuracyM: 140,
  });
  expect(screen.getByRole("button", { name: "Envoyer" })).toBeDisabled();

  await pressButton("Confirmer");

  expect(screen.getByRole("button", { name: "Envoyer" })).toBeEnabled();
});

test("a later fix does not move a confirmed pin", async () => {
  const phone = await createSignedInPhone();
  await fillObservationForm(phone, { lat: 47, lon: 6, accuracyM: 140 });
  await pressButton("Confirmer");

  await setGpsPosition(phone, GPS_POSITION);
  await pressButton("Envoyer");

  expect(await fetchOwnObservations(phone.user)).toMatchObject([
    { lat: 47, lon: 6 },
  ]);
});

test("a restored observation draft keeps its position", async () => {
  const phone = await createSignedInPhone();
  saveDraft(phone.user.id, "observation", {
    description: "Clôture cassée",
    position: { lat: 47, lon: 6, accuracyM: 5, isConfirmed: false },
  });
  await fillObservationForm(phone);

  await pressButton("Envoyer");

  expect(await fetchOwnObservations(phone.user)).toMatchObject([
    { lat: 47, lon: 6 },
  ]);
});

test("a draft keeps its position after the app was in the background", async () => {
  const phone = await createSignedInPhone();
  await fillObservationForm(phone);
  act(() => phone.adapters.deviceMonitor.setForeground(false));
  act(() => phone.adapters.deviceMonitor.setForeground(true));

  await setGpsPosition(phone, { ...GPS_POSITION, lat: 47 });
  await pressButton("Envoyer");

  expect(await fetchOwnObservations(phone.user)).toMatchObject([GPS_POSITION]);
});

test("a refused observation can be edited and sent again", async () => {
  const phone = await createSignedInPhone();
  await fillObservationForm(phone);
  phone.transport.interceptor = () => createErrorResponse(422, "invalid_input");
  await pressButton("Envoyer");
  phone.transport.interceptor = null;

  await pressButton("Modifier");
  await pressButton("Envoyer");

  expect(await fetchOwnObservations(phone.user)).toMatchObject([GPS_POSITION]);
});

test("an observation that the server may have stored cannot be edited", async () => {
  const phone = await createSignedInPhone();
  await fillObservationForm(phone);
  phone.transport.interceptor = ({ path }, forwardRequest) =>
    path === "/observations"
      ? createErrorResponse(504, "server_error")
      : forwardRequest();

  await pressButton("Envoyer");
  await advanceAppTime(2 * HOUR_MS);

  expect(screen.getByText("Non envoyé")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Modifier" })).toBeNull();
});

test("a fix after submission stores no new draft", async () => {
  const phone = await createSignedInPhone();
  await fillObservationForm(phone);

  await pressButton("Envoyer");
  await setGpsPosition(phone, { ...GPS_POSITION, lat: 47 });

  expect(getDraft(phone.user.id, "observation")).toBeUndefined();
});

test("marking all notifications as read removes the unread marks", async () => {
  const phone = await createSignedInPhone();
  addNotification(phone.server, phone.user.id);
  await renderApp(phone, "/notifications");

  await pressButton("Tout marquer comme lu");

  expect(
    screen.getByRole("button", { name: /^Claire Martin vous invite/ }),
  ).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Non lue/ })).toBeNull();
});

test.each([
  { kind: "hunt_cancelled", expectedUrl: "/hunt-days/subject-id" },
  { kind: "group_request", expectedUrl: "/groups/subject-id" },
  { kind: "post_commented", expectedUrl: "/posts/subject-id" },
  { kind: "territory_shared", expectedUrl: "/map?territoryId=subject-id" },
])("a $kind notification opens $expectedUrl", async ({ kind, expectedUrl }) => {
  const phone = await createSignedInPhone();
  addNotification(phone.server, phone.user.id, {
    kind,
    subjectId: "subject-id",
  });
  await renderApp(phone, "/notifications");

  await pressButton(/Claire Martin/);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

describe("choosing English", () => {
  async function selectEnglish() {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/profile");
    await pressButton(/^Langue/);
    await pressElement(screen.getByRole("radio", { name: "English" }));
    return phone;
  }

  test("translates the screens", async () => {
    await selectEnglish();

    expect(screen.getByText("My observations")).toBeVisible();
  });

  test("sets the account's locale", async () => {
    const phone = await selectEnglish();

    expect((await phone.user.api.get("/me")).data.locale).toBe("en");
  });
});

test("a refused deletion shows its reason", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone, "/account/delete");
  phone.transport.interceptor = () =>
    createErrorResponse(409, "live_hunt_in_progress");

  await pressButton("Supprimer définitivement");
  await pressButton("Supprimer");

  expect(screen.getByText(/que vous organisez est en direct/)).toBeVisible();
});

test("the community rules open before sign-in", async () => {
  await renderApp(createPhone());

  await pressElement(
    screen.getByRole("link", { name: /règles de la communauté/ }),
  );

  expect(screen.getByText("Respectez l’animal")).toBeVisible();
});
