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
