/* Makes browser inputs behave as native ones do. */
input,
textarea {
  outline: none;
  min-width: 0;
  scroll-margin-block: 130px;
}

textarea {
  field-sizing: content;
}

/* A touch on a drag handle drags the row; the browser would scroll the list instead. */
[aria-label^='Reorder'] {
  touch-action: none;
}

/* A device keeps the layout of an inactive screen, which its recycling lists rely on. */
div[style*='display: none'] {
  display: flex !important;
}

div[style*='display: none'],
div[style*='display: none'] * {
  visibility: hidden !important;
}

/* A device does not adjust the scroll offset when content above the viewport changes height. */
* {
  overflow-anchor: none;
}
