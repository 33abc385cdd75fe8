const FILL = { position: "absolute", width: "100%", height: "100%" };

// expo-image measures itself on every render in a browser, which forces a layout for each recycled tile.
// The key clears the last picture at once: a reused img would show it until the new one had loaded.
export default function Picture({ source, fit = "contain", style = FILL }) {
  const uri = source?.uri ?? source;
  return <img key={uri} src={uri} alt="" style={{ ...style, objectFit: fit, pointerEvents: "none" }} />;
}
