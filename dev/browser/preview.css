/* React Native Web ignores `thumbColor` while a Switch is on, and uses teal. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}

/* A native multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
