import { isConfirmationRequired } from "@/lib/validation/observation";

test.each([
  { accuracyM: 100, expected: false },
  { accuracyM: 100.1, expected: true },
])(
  "isConfirmationRequired returns $expected for accuracyM $accuracyM",
  ({ accuracyM, expected }) => {
    expect(
      isConfirmationRequired({
        lat: 46,
        lon: 5,
        accuracyM,
        isConfirmed: false,
      }),
    ).toBe(expected);
  },
);
