html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  user-select: none;
}

/* A phone draws no focus ring and no scrollbar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a field has no intrinsic minimum width. */
input,
textarea {
  min-width: 0;
}
