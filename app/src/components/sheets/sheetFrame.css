.sheet-frame {
  display: contents;
}

/* With the sheet's own "hidden", focus on a control below the screen would scroll the sheet away. */
.sheet-frame > div {
  overflow: clip !important;
}
