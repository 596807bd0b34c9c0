/* The preview's map: the sea, labels, markers and the position dot. */

.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.map {
  --map-label: light-dark(#5f6066, #aeaeb2);
  --map-halo: light-dark(#f4f2ec, #222527);
}
.map .leaflet-container {
  background: light-dark(#c9def5, #131c2a);
  outline: none;
}
.map-marker button,
.map-marker button > div {
  display: flex;
  flex-direction: column;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.map-marker button:active {
  opacity: 0.7;
}
.map-countries span::after,
.map-towns span::after {
  content: attr(data-name);
  position: absolute;
  color: var(--map-label);
  white-space: pre;
  -webkit-text-stroke: 3px var(--map-halo);
  paint-order: stroke;
}
.map-countries span::after {
  transform: translate(-50%, -50%);
  font: 11px/14px Inter-SemiBold;
  letter-spacing: 0.14em;
  text-align: center;
  text-transform: uppercase;
}
.map-towns span::after {
  bottom: 0;
  left: 6px;
  font: 11px/14px Inter-Medium;
}
.map-towns span::before {
  content: '';
  position: absolute;
  inset: -3px;
  border: 1px solid var(--map-label);
  border-radius: 50%;
  background: var(--map-halo);
}
.map-user-position {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 0 0 12px color-mix(in srgb, var(--accent) 18%, transparent);
}
.map-attribution {
  position: absolute;
  left: 16px;
  color: var(--map-label);
  font: 9px/14px Inter-Medium;
  pointer-events: none;
}
