/* React Native's defaults. `:where` lets any class override them. */
:where(.bare-view) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.bare-text) {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.bare-pressable) {
  align-items: stretch;
  touch-action: manipulation;
}
