/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone, so a list keeps its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A TextInput has no focus outline on a phone. */
input,
textarea {
  outline: none;
}
