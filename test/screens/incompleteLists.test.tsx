import { fireEvent, screen } from "expo-router/testing-library";

import { createGroup } from "@/test/support/api/groups";
import { createHuntDay } from "@/test/support/api/hunts";
import { createServerUser, createSignedInPhone } from "@/test/support/phone";
import {
  advanceAppTime,
  pressButton,
  renderApp,
} from "@/test/support/renderApp";

test.each([
  { groupCount: 29, expectedHintCount: 0 },
  { groupCount: 31, expectedHintCount: 1 },
])(
  "$groupCount groups show $expectedHintCount hint to narrow the search",
  async ({ groupCount, expectedHintCount }) => {
    const phone = await createSignedInPhone();
    const admin = await createServerUser(phone.server);
    for (let index = 0; index < groupCount; index += 1) {
      await createGroup(admin);
    }

    await renderApp(phone, "/groups");

    expect(screen.queryAllByText(/voir d’autres groupes/)).toHaveLength(
      expectedHintCount,
    );
  },
);

test.each([
  { hunterCount: 49, expectedHintCount: 0 },
  { hunterCount: 51, expectedHintCount: 1 },
])(
  "$hunterCount matches in the hunter picker show $expectedHintCount hint to narrow the search",
  async ({ hunterCount, expectedHintCount }) => {
    const phone = await createSignedInPhone();
    const huntDay = await createHuntDay(phone.user);
    for (let index = 0; index < hunterCount; index += 1) {
      await createServerUser(phone.server, `Martin ${index}`);
    }
    await renderApp(phone, `/hunt-days/${huntDay.id}`);
    await pressButton("Inviter des chasseurs");

    fireEvent.changeText(
      screen.getByLabelText("Chercher un chasseur"),
      "Martin",
    );
    await advanceAppTime();

    expect(screen.queryAllByText(/voir d’autres chasseurs/)).toHaveLength(
      expectedHintCount,
    );
  },
);
