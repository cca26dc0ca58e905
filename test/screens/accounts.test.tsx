import { fireEvent, screen } from "expo-router/testing-library";

import { updateProfile } from "@/services/operations/profile";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { createPhone, createSignedInPhone } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  renderApp,
} from "@/test/support/renderApp";

function createNewUserPhone() {
  const phone = createPhone();
  phone.adapters.identityProvider.idToken = JSON.stringify({
    email: "claire@example.org",
    name: "Claire Martin",
  });
  return phone;
}

async function openProfileSetup(phone = createNewUserPhone()) {
  await renderApp(phone);
  await pressButton("Continuer avec Google");
}

test("the first sign-in opens profile setup with Google's name", async () => {
  await openProfileSetup();

  expect(screen.getByLabelText("Nom affiché")).toHaveDisplayValue(
    "Claire Martin",
  );
});

test("sign-in explains an unreachable server", async () => {
  const phone = createNewUserPhone();
  phone.transport.interceptor = () => null;

  await openProfileSetup(phone);

  expect(screen.getByText(/serveur est injoignable/)).toBeVisible();
});

test("profile setup keeps a name that is too long and names the limit", async () => {
  await openProfileSetup();

  fireEvent.changeText(screen.getByLabelText("Nom affiché"), "a".repeat(41));
  await pressButton("Commencer");

  expect(screen.getByText("Ne dépassez pas 40 caractères.")).toBeVisible();
  expect(screen.getByLabelText("Nom affiché")).toHaveDisplayValue(
    "a".repeat(41),
  );
});

test("a denied camera shows how to enable it", async () => {
  const phone = createNewUserPhone();
  phone.adapters.photoPicker.result = "denied";
  await openProfileSetup(phone);

  await pressButton("Choisir une photo de profil");
  await pressButton("Prendre une photo");

  expect(
    screen.getByRole("button", { name: "Ouvrir les réglages" }),
  ).toBeVisible();
});

test("the unsent items screen shows the translated reason of a refusal", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = () =>
    createErrorResponse(422, "image_too_large");
  updateProfile(phone.session, { displayName: "Claire" });

  await renderApp(phone, "/unsent-items");

  expect(screen.getByText(/photo dépasse 10 Mo/)).toBeVisible();
});

test("a double tap on a form's main button saves once", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone, "/groups/new");
  fireEvent.changeText(screen.getByLabelText("Nom du groupe"), "ACCA du Val");
  const submitButton = screen.getByRole("button", { name: "Créer le groupe" });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await advanceAppTime();

  expect(phone.getRequests("POST", "/groups")).toHaveLength(1);
});

describe("a render error", () => {
  const renderError = new Error("contactEmail is unreadable");

  /** About reads contactEmail on every render. */
  async function openFailingScreen() {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/profile");
    phone.adapters.configuration = Object.defineProperty(
      { ...phone.adapters.configuration },
      "contactEmail",
      {
        get() {
          throw renderError;
        },
      },
    );
    // React logs each error that a boundary catches.
    const consoleErrorSpy = jest.spyOn(console, "error").mockImplementation();
    await pressButton("À propos");
    consoleErrorSpy.mockRestore();
    return { reportedErrors: phone.adapters.crashReporter.errors.splice(0) };
  }

  test("shows the recovery screen", async () => {
    await openFailingScreen();

    expect(screen.getByText("Layon a rencontré un problème")).toBeVisible();
  });

  test("is sent to the crash reporter", async () => {
    const { reportedErrors } = await openFailingScreen();

    expect(reportedErrors).toEqual([renderError]);
  });

  test("offers a retry that returns to the tabs", async () => {
    await openFailingScreen();

    await pressButton("Réessayer");

    expect(screen.getByRole("tab", { name: "Agenda" })).toBeVisible();
  });
});
