import * as KeepAwake from "expo-keep-awake";
import { act, fireEvent, screen } from "expo-router/testing-library";

import * as chatHooks from "@/hooks/live/useEntryByline";
import { MAX_MAP_ZOOM } from "@/lib/maps/camera";
import { MINUTE_MS } from "@/lib/time";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import {
  answerInvitation,
  createAcceptedHuntDay,
  inviteHunter,
} from "@/test/support/api/hunts";
import { createMessage, createReport, sendFix } from "@/test/support/api/live";
import {
  createInviteePhone,
  createSharingPhone,
} from "@/test/support/liveHunt";
import { createServerUser } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  pressElement,
  renderApp,
} from "@/test/support/renderApp";

const GROUP_COORDINATE = { lat: 46.7, lon: 5.6 };

async function openLiveScreen(
  context?: Awaited<ReturnType<typeof createInviteePhone>>,
) {
  const liveContext = context ?? (await createSharingPhone());
  await renderApp(liveContext.phone, `/live/${liveContext.huntDayId}`);
  return liveContext;
}

/** Shows two other participants at `zoom`, `latOffset` degrees apart. */
async function openMapWithTwoMarkers(latOffset: number, zoom: number) {
  const context = await createSharingPhone();
  const { phone, organiser, huntDayId } = context;
  const invitee = await createServerUser(phone.server, "Luc Perrin");
  await inviteHunter(organiser, huntDayId, invitee);
  await answerInvitation(invitee, huntDayId);
  await sendFix(organiser, huntDayId, GROUP_COORDINATE);
  await sendFix(invitee, huntDayId, {
    ...GROUP_COORDINATE,
    lat: GROUP_COORDINATE.lat + latOffset,
  });
  await openLiveScreen(context);
  act(() => phone.adapters.mapEngine.panTo(GROUP_COORDINATE, zoom));
  await advanceAppTime();
  return phone.adapters;
}

test("the bar on the tabs opens the live hunt, which keeps the screen awake", async () => {
  await renderApp((await createInviteePhone()).phone);

  await pressButton(/Revenir à la chasse/);

  expect(KeepAwake.useKeepAwake).toHaveBeenCalled();
});

test("background location is requested only after its explanation is accepted", async () => {
  const { locationTask } = await openLiveScreen(await createInviteePhone());
  expect(locationTask.isBackgroundPermissionRequested).toBe(false);

  await pressButton("Continuer");

  expect(locationTask).toMatchObject({
    isBackgroundPermissionRequested: true,
    isStarted: true,
  });
});

test("the participant list offers no sharing switch before the consent is answered", async () => {
  await openLiveScreen(await createInviteePhone());

  await pressButton(/0 localisé sur 2/);

  expect(screen.getByText("Claire Martin")).toBeOnTheScreen();
  expect(screen.queryByText("Partager ma position")).toBeNull();
});

test.each([
  ["blocked", /Lecture seule/],
  ["approximate", /Position approximative/],
] as const)(
  "a %s location permission shows its banner",
  async (permission, expectedText) => {
    const context = await createInviteePhone();
    context.phone.adapters.positionProvider.permission = permission;
    await openLiveScreen(context);

    await pressButton("Continuer");

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test("an invitee waits for the start of a scheduled hunt", async () => {
  await openLiveScreen(await createSharingPhone(createAcceptedHuntDay));

  expect(screen.getByText(/En attente du lancement par/)).toBeVisible();
});

test("a participant stops counting as located after 5 minutes", async () => {
  const { organiser, huntDayId } = await openLiveScreen();
  await act(() => sendFix(organiser, huntDayId));
  expect(screen.getByText("1 localisé sur 2")).toBeVisible();

  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await advanceAppTime(2000);

  expect(screen.getByText("0 localisé sur 2")).toBeVisible();
});

test("participants at the same coordinate each keep a marker", async () => {
  await openMapWithTwoMarkers(0, 15);

  expect(
    screen.getAllByLabelText(/^(Claire Martin|Luc Perrin), il y a/),
  ).toHaveLength(2);
});

test("only the other participants are on the map's upper level", async () => {
  const { mapEngine } = await openMapWithTwoMarkers(0, 15);

  const upperMarkers = screen
    .UNSAFE_getAllByType(mapEngine.Marker)
    .filter(({ props }) => props.isOnTop);

  expect(screen.getByLabelText(/^2 participants proches/)).toBeVisible();
  expect(upperMarkers.map(({ props }) => props.coordinate.name).sort()).toEqual(
    ["Claire", "Luc"],
  );
});

test("a press on the label of overlapping markers zooms in to their names", async () => {
  await openMapWithTwoMarkers(0.0003, 15);

  await pressButton(/^2 participants proches/);

  expect(screen.getByText("Luc")).toBeVisible();
});

test("a press on that label at the maximum zoom opens the participant list", async () => {
  await openMapWithTwoMarkers(0, MAX_MAP_ZOOM);

  await pressButton(/^2 participants proches/);

  expect(screen.getByText("Luc Perrin")).toBeOnTheScreen();
});

test("a position update renders neither the chat nor the map's layers", async () => {
  const context = await createSharingPhone();
  const { phone, organiser, huntDayId } = context;
  await createMessage(organiser, huntDayId);
  await createReport(organiser, huntDayId);
  const renderSpies = [
    jest.spyOn(chatHooks, "useEntryByline"),
    jest.spyOn(phone.adapters.mapEngine, "MapView"),
    jest.spyOn(phone.adapters.mapEngine, "Shapes"),
  ];
  const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
  await openLiveScreen(context);
  await pressButton("Discussion");
  const expectedRenderCounts = getRenderCounts();

  await act(() => sendFix(organiser, huntDayId));

  expect(screen.getByLabelText(/Claire Martin, il y a/)).toBeVisible();
  expect(getRenderCounts()).not.toContain(0);
  expect(getRenderCounts()).toEqual(expectedRenderCounts);
});

test("a report without a shared position is placed with a pin", async () => {
  const { phone } = await openLiveScreen(await createInviteePhone());
  await pressButton("Pas maintenant");

  await pressButton("Annoncer");
  await pressElement(screen.getByRole("radio", { name: "Sanglier" }));
  await pressButton("Annoncer 1 sanglier vu");
  act(() => phone.adapters.mapEngine.panTo({ lat: 46.5, lon: 5.5 }));
  await advanceAppTime();
  await pressButton("Valider la position");

  expect([...phone.server.getTable("reports").values()]).toMatchObject([
    { species: "wild_boar", lat: 46.5, lon: 5.5 },
  ]);
});

test("a message that is too long is kept, and the limit is named", async () => {
  await openLiveScreen();
  await pressButton("Discussion");

  fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(501));
  await pressButton("Envoyer");

  expect(screen.getByText("Ne dépassez pas 500 caractères.")).toBeVisible();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("a".repeat(501));
});

test("a refused quick reply shows its reason", async () => {
  const { phone } = await openLiveScreen();
  await pressButton("Discussion");
  phone.transport.interceptor = () => createErrorResponse(409, "live_not_open");

  await pressButton("Promeneur en vue");

  expect(screen.getByText(/annulée ou reportée/)).toBeVisible();
});

test("a removed participant sees that the hunt is unavailable", async () => {
  const { phone, organiser, huntDayId } = await openLiveScreen();

  await act(() =>
    organiser.api.delete(
      `/hunt-days/${huntDayId}/invitations/${phone.user.id}`,
    ),
  );
  await advanceAppTime();

  expect(screen.getByText("Ce contenu n’est plus disponible")).toBeVisible();
});
