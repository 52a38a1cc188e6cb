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
