import { test } from "@/test/e2e/support/fixtures";
import {
  disableAirplaneMode,
  enableAirplaneMode,
  getVisibleText,
  pressButton,
} from "@/test/e2e/support/phone";
import {
  createDemoTerritory,
  createFeature,
} from "@/test/support/api/territories";

import { captureScreen } from "./support/captureScreen";
import { openLink } from "./support/openLink";

test("the feature editor's notices", async ({ openPhone, createUser }) => {
  const user = await createUser();
  const { id, features } = await createDemoTerritory(user);
  const stand = features.find(({ name }) => name.includes("Carrefour"));
  const page = await openPhone(user);
  await openLink(page, `/territories/${id}/features`);
  await pressButton(page, /Carrefour Poste/);
  await page.getByLabel("Notes").fill("Échelle à réparer.");
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await pressButton(page, /Carrefour Poste/);
  await getVisibleText(page, "pas encore enregistrées").waitFor();
  await captureScreen(page, "territories/editor-unsaved");
  await pressButton(page, "Les abandonner");

  await enableAirplaneMode(page);
  await createFeature(user, id, {
    ...stand,
    deleted: true,
    updatedAt: new Date().toISOString(),
  });
  await disableAirplaneMode(page);
  await getVisibleText(page, "vient d’être supprimé").waitFor();
  await captureScreen(page, "territories/editor-deleted");
});
