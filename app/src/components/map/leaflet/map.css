div.leaflet-container {
  font: inherit;
}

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
  font-size: 11px;
  line-height: 14px;
}

.map-town-large {
  font-size: 12px;
  font-weight: 500;
}
