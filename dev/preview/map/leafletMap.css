.preview-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background-color: #4b5563;
  background-image:
    linear-gradient(rgba(255, 255, 255, 0.08) 1px, transparent 1px),
    linear-gradient(90deg, rgba(255, 255, 255, 0.08) 1px, transparent 1px);
  background-size: 32px 32px;
}

/* Hides the seams that a fractional zoom leaves between tiles. */
.preview-map.leaflet-container img.leaflet-tile {
  outline: 1px solid transparent;
  mix-blend-mode: normal;
}
