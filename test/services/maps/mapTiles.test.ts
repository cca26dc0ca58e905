import { createMapPhone, getSquareTiles } from "./support";

test.each([
  { layer: "satellite", isOffline: true, expectedLayer: "topographic" },
  { layer: "satellite", isOffline: false, expectedLayer: null },
  { layer: "topographic", isOffline: true, expectedLayer: null },
] as const)(
  "the fallback for $layer is $expectedLayer when isOffline is $isOffline",
  async ({ expectedLayer, ...view }) => {
    const phone = await createMapPhone();

    await phone.downloadLayer("topographic");

    expect(getSquareTiles(phone, view).fallbackLayer).toBe(expectedLayer);
  },
);

test("offline, a layer that is not downloaded draws the tiles of its fallback", async () => {
  const phone = await createMapPhone();

  await phone.downloadLayer("topographic");

  expect(
    getSquareTiles(phone, { layer: "satellite", isOffline: true }),
  ).toEqual({
    ...getSquareTiles(phone, { layer: "topographic", isOffline: true }),
    fallbackLayer: "topographic",
  });
});

test.each([
  { zoom: 11, isOffline: true, expected: true },
  { zoom: 12, isOffline: true, expected: false },
  { zoom: 11, isOffline: false, expected: false },
])(
  "isBelowStoredZoom is $expected at zoom $zoom when isOffline is $isOffline",
  async ({ expected, ...view }) => {
    const phone = await createMapPhone();

    await phone.downloadLayer();

    expect(getSquareTiles(phone, view).isBelowStoredZoom).toBe(expected);
  },
);
