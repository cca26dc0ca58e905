/* A phone draws no focus ring and no scroll bar. */
* {
  outline: none;
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * A script can scroll to overflowing content, which a phone's view never does. Playwright would scroll to a button
 * of a sheet that is not measured yet, and the button would move between its mouse down and its mouse up.
 */
[role="dialog"] [data-testid="KeyboardAvoidingView"] {
  overflow: clip;
}
