/* The map stays light in both colour schemes, as its tiles do. */
.map.leaflet-container {
  height: 100%;
  font-family: system-ui, Roboto, sans-serif;
  background: #d3e3ee;
}

.map.leaflet-container .leaflet-bar a {
  width: 48px;
  height: 48px;
  line-height: 48px;
}

.map-place {
  border-radius: 50%;
  background: #465e76;
}

.map-place span {
  position: absolute;
  top: 10px;
  left: 50%;
  transform: translateX(-50%);
  white-space: nowrap;
  /* The map is left to right, and an Urdu label is not. */
  unicode-bidi: plaintext;
  font-weight: 600;
  color: #22384d;
  text-shadow:
    0 0 2px #fff,
    0 0 3px #fff;
}

.map-zone {
  background: none;
}

.map-zone span {
  top: -4px;
  font-weight: 400;
  text-transform: uppercase;
}

.map-mark {
  background: #0b5cad;
  box-shadow:
    0 0 0 2px #fff,
    0 0 0 5px #0b5cad;
}

.map-mark span {
  color: #0a3d6b;
}

/* A small dot inside a target that a finger can find. */
.map-corner {
  background: radial-gradient(circle, #fff 5px, #c62828 6px 8px, transparent 9px);
}

.map-chosen {
  background: radial-gradient(circle, #c62828 10px, transparent 11px);
}

.map-tanker span {
  position: absolute;
  top: 43px;
  left: 50%;
  transform: translateX(-50%);
  padding: 0 4px;
  border-radius: 4px;
  white-space: nowrap;
  unicode-bidi: plaintext;
  font-weight: 700;
  color: #0a3d6b;
  background: #fff;
}
