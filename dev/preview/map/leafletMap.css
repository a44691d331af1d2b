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

/* Tiles overlap slightly, because fractional zoom leaves seams between them. */
.preview-map.leaflet-container img.leaflet-tile {
  box-sizing: content-box;
  outline: 1px solid transparent;
  mix-blend-mode: normal;
}
