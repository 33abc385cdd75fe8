import { containRect, CROP_GUIDE_ASPECT } from "../../utils/viewfinder";
import { CropWindow, Line, Shade } from "./Guide.styles";
import { rectStyle } from "./Overlay";

const LINES_AT = { thirds: [1 / 3, 2 / 3], center: [1 / 2] };

function Crop({ width, height }) {
  const crop = containRect({ x: 0, y: 0, width, height }, CROP_GUIDE_ASPECT);
  const margin = crop.x > crop.y ? { width: crop.x, height } : { width, height: crop.y };
  return (
    <>
      <Shade style={{ left: 0, top: 0, ...margin }} />
      <Shade style={{ right: 0, bottom: 0, ...margin }} />
      <CropWindow style={rectStyle(crop)} testID="guide-crop" />
    </>
  );
}

/** A composition guide for a frame of this size. */
export default function Guide({ guide, width, height }) {
  if (guide === "crop45") return <Crop width={width} height={height} />;
  return LINES_AT[guide]?.flatMap((at) => [
    <Line
      key={`x${at}`}
      style={rectStyle({ x: width * at - 1, y: 0, width: 2, height })}
      testID="guide-line"
    />,
    <Line
      key={`y${at}`}
      style={rectStyle({ x: 0, y: height * at - 1, width, height: 2 })}
      testID="guide-line"
    />,
  ]);
}
