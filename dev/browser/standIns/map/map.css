.map,
.map > canvas,
.map > div {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.map {
  z-index: 0;
  background: var(--land);
}

.map > .leaflet-container {
  background: none;
  font-family: Roboto-Regular, sans-serif;
}

.map .leaflet-bottom {
  bottom: var(--inset);
}

.map .leaflet-container .leaflet-control {
  margin: 0 0 4px 12px;
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-control-scale-line {
  border-color: var(--label);
  background: var(--land);
  color: var(--label);
  font-size: 10px;
  text-shadow: none;
}

.map-line {
  stroke: var(--label);
  stroke-width: 4;
  stroke-dasharray: 2 9;
}

.map-marker svg {
  overflow: visible;
  rotate: var(--heading, 0deg);
  filter: drop-shadow(0 0 3px rgb(0 0 0 / 35%));
}
