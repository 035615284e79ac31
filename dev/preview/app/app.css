@import '../base.css';

#root {
  display: flex;
  overflow: hidden;
}

/* A phone has overlay scroll indicators, and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
