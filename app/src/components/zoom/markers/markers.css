.marker {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  margin: -22px;
}

.counter-zoom .marker {
  will-change: transform;
}
