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

/* On an iPhone, a long value ends in an ellipsis while its field is not focused. */
input {
  text-overflow: ellipsis;
}

/* On a phone, a field has no intrinsic minimum width. */
input,
textarea {
  min-width: 0;
}

/* On a phone, a field's selection takes its selectionColor. */
::selection {
  background: rgb(200 64 26 / 22%);
}

/*
 * On a phone, a scroll view takes a drag that no gesture has claimed. Gesture Handler's web build blocks that scroll
 * with an inline style, here on the product cards and on the drawings that are not zoomed.
 */
[style*='touch-action: none']:has(> [aria-label^='Add ']),
div:has([aria-label^='Zoom in']) + div > [role='img'] {
  touch-action: pan-y !important;
}

/* On a phone, a covered screen keeps its layout. Without one, a list measures its rows as zero and mounts them all. */
[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
}

[style*='display: none'] > [aria-hidden='true'] {
  visibility: hidden !important;
}

/* A phone does not draw the inactive tabs. */
[style*='z-index: -1'] {
  visibility: hidden;
}
