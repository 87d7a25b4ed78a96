.map-pin {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  transition: scale 120ms;
}

.map-pin[role="button"]:hover {
  scale: 1.06;
}

.map-pin[role="button"]:active {
  scale: 0.96;
}

.map-town {
  position: absolute;
  translate: -50% -50%;
  white-space: nowrap;
  font:
    11px/14px Inter,
    system-ui,
    sans-serif;
}

.map-town-large {
  font-size: 12px;
  font-weight: 500;
}
