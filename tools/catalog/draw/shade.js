// Paints each pixel: flat colour, one light with a tinted shadow, a rim when backlit, and haze for depth.
import { WATER } from "../scenery/sky.js";
import { channels, GLOW, smoothstep } from "./color.js";
import { shadeSparsely } from "./sparse.js";

const multiplier = (color) => channels(color).map((value) => value / 255);
// Shadowed skin keeps its blood: a cool shadow would turn it grey.
const warmed = ([red, green, blue]) => [red * 0.55 + 0.41, green * 0.7 + 0.22, blue * 0.5 + 0.3];

function surfaceOf(mesh, light) {
  const onStage = mesh.ink === "figure" || mesh.ink === "thing";
  const { sun, shade } = onStage ? light.subject : light.place;
  const isWarm = mesh.isSkin && !light.isSilhouette;
  return {
    indices: mesh.indices,
    normals: mesh.normals,
    rest: mesh.rest ?? mesh.positions,
    soft: mesh.soft,
    paint: typeof mesh.paint === "function" ? mesh.paint : null,
    color: typeof mesh.paint === "function" ? 0 : mesh.paint,
    isFigure: mesh.ink === "figure",
    onStage,
    shadowDepth: mesh.isSkin ? 0 : multiplier(sun)[1] - multiplier(shade)[1],
    sun: multiplier(sun),
    shade: isWarm ? warmed(multiplier(shade)) : multiplier(shade),
  };
}

/** Writes the three planes whose values along a ray are its barycentric weights on a triangle. */
function weightPlanes(planes, view, a, b, c) {
  for (let k = 0; k < 9; k += 3) {
    const p = k === 0 ? b : k === 3 ? c : a;
    const q = k === 0 ? c : k === 3 ? a : b;
    planes[k] = view[p + 1] * view[q + 2] - view[p + 2] * view[q + 1];
    planes[k + 1] = view[p + 2] * view[q] - view[p] * view[q + 2];
    planes[k + 2] = view[p] * view[q + 1] - view[p + 1] * view[q];
  }
}

function rowShader(frame, { camera, light, subjectDepth, sunlight, contact }, output) {
  const { width, height, focal, ids, nearness, meshOf, firstIds, views } = frame;
  const { pixels, regions, facing, softness } = output;
  const { eye, right, up, forward } = camera;
  const { toSun, sky, softness: blur, rim, hazeDistance } = light;
  const surfaces = frame.meshes.map((mesh) => surfaceOf(mesh, light));
  const haze = channels(light.haze);
  const rimColor = channels(light.rimColor);
  const rimStep = Math.max(1, Math.min(height * 0.006, (0.011 * focal) / subjectDepth));
  const rimAcross = Math.round(Math.sign(toSun.dot(right)) * rimStep);
  const rimUp = Math.round(rimStep * 0.6);
  const poolX = 0.5 + 0.2 * toSun.dot(right);
  const planes = new Float64Array(9);

  return (row, wanted) => {
    const v = (height / 2 - row - 0.5) / focal;
    let lastId = -1;
    let surface = surfaces[0];
    let a = 0;
    let b = 0;
    let c = 0;
    for (let column = 0, i = row * width; column < width; column++, i++) {
      if (wanted[column] === 0) continue;
      const u = (column + 0.5 - width / 2) / focal;
      const dx = forward.x + right.x * u + up.x * v;
      const dy = forward.y + right.y * u + up.y * v;
      const dz = forward.z + right.z * u + up.z * v;
      const id = ids[i];
      if (id < 0) {
        const length = Math.sqrt(dx * dx + dy * dy + dz * dz);
        const color = sky(dx / length, dy / length, dz / length);
        pixels[i * 3] = (color >> 16) & 255;
        pixels[i * 3 + 1] = (color >> 8) & 255;
        pixels[i * 3 + 2] = color & 255;
        continue;
      }
      if (id !== lastId) {
        const mesh = meshOf[id];
        const first = (id - firstIds[mesh]) * 3;
        surface = surfaces[mesh];
        a = surface.indices[first] * 3;
        b = surface.indices[first + 1] * 3;
        c = surface.indices[first + 2] * 3;
        weightPlanes(planes, views[mesh], a, b, c);
        lastId = id;
      }
      let wa = planes[0] * u + planes[1] * v + planes[2];
      let wb = planes[3] * u + planes[4] * v + planes[5];
      const total = 1 / (wa + wb + planes[6] * u + planes[7] * v + planes[8]);
      wa *= total;
      wb *= total;
      const wc = 1 - wa - wb;
      const depth = 1 / nearness[i];
      const { normals, rest, soft, paint, sun, shade } = surface;
      let color =
        paint === null
          ? surface.color
          : paint(
              rest[a] * wa + rest[b] * wb + rest[c] * wc,
              rest[a + 1] * wa + rest[b + 1] * wb + rest[c + 1] * wc,
              rest[a + 2] * wa + rest[b + 2] * wb + rest[c + 2] * wc,
              (depth * height) / (focal * 1440),
            );
      if (!surface.onStage && ((color >> 24) & 63) === WATER) color = light.reflect(color, dx, dy, dz);
      let nx = normals[a] * wa + normals[b] * wb + normals[c] * wc;
      let ny = normals[a + 1] * wa + normals[b + 1] * wb + normals[c + 1] * wc;
      let nz = normals[a + 2] * wa + normals[b + 2] * wb + normals[c + 2] * wc;
      let unit = 1 / Math.sqrt(nx * nx + ny * ny + nz * nz + 1e-12);
      if ((nx * dx + ny * dy + nz * dz) * unit > (surface.isFigure ? 0.45 : 0.1)) unit = -unit;
      nx *= unit;
      ny *= unit;
      nz *= unit;
      const lifted = soft ? soft[a / 3] * wa + soft[b / 3] * wb + soft[c / 3] * wc : 0;
      regions[i] = (color >> 24) & 63;
      softness[i] = lifted * 255;
      facing[i * 3] = nx * 127;
      facing[i * 3 + 1] = ny * 127;
      facing[i * 3 + 2] = nz * 127;

      let red = (color >> 16) & 255;
      let green = (color >> 8) & 255;
      let blue = color & 255;
      if ((color & GLOW) === 0) {
        const x = eye.x + dx * depth;
        const y = eye.y + dy * depth;
        const z = eye.z + dz * depth;
        const toward = nx * toSun.x + ny * toSun.y + nz * toSun.z;
        // Bodies turn into shadow early, which gives them volume; faces stay open.
        const edge = 0.29 - 0.16 * lifted;
        let lit = surface.isFigure
          ? smoothstep(edge - 0.025 - blur * 0.5, edge + 0.025 + blur * 0.5, toward)
          : smoothstep(0, 0.06 + blur, toward);
        if (lit > 0 && lifted < 0.99) {
          const share = sunlight(x, y, z, nx, ny, nz, surface.isFigure);
          const reached = surface.isFigure ? share : smoothstep(0.25, 0.75, share);
          lit *= reached + (1 - reached) * lifted;
        }
        lit += (1 - lit) * lifted * 0.35;
        // A slight roundness inside each flat tone keeps shaded forms readable.
        let tone = 0.965 + 0.045 * toward + 0.025 * ny;
        if (surface.isFigure) tone += 0.09 * (toward - 0.6) * lit * (1 - lifted);
        if (y < 0.03 && ny > 0.9) tone *= 1 - 0.26 * contact(x, z);
        // A violet shadow alone would turn yellows to mud, so they shade toward amber.
        const amber = (surface.shadowDepth * (1 - lit) * Math.max(0, Math.min(red, green) - blue)) / 255;
        red *= 1 + 1.5 * amber;
        green *= 1 + 0.9 * amber;
        blue *= 1 - 1.6 * amber;
        red *= (shade[0] + (sun[0] - shade[0]) * lit) * tone;
        green *= (shade[1] + (sun[1] - shade[1]) * lit) * tone;
        blue *= (shade[2] + (sun[2] - shade[2]) * lit) * tone;
        const besideX = column + rimAcross;
        if (rim > 0 && surface.isFigure && row >= rimUp && besideX >= 0 && besideX < width)
          if (nearness[i - rimUp * width + rimAcross] * (depth + 0.5) < 1) {
            red += (rimColor[0] - red) * rim;
            green += (rimColor[1] - green) * rim;
            blue += (rimColor[2] - blue) * rim;
          }
      }
      const beyond = depth - subjectDepth - 0.8;
      if (!surface.onStage && beyond > 0) {
        const veil =
          ((0.1 * beyond) / (beyond + 1.5) + (0.62 * beyond) / (beyond + hazeDistance)) *
          (color & GLOW ? 0.3 : 1);
        red += (haze[0] - red) * veil;
        green += (haze[1] - green) * veil;
        blue += (haze[2] - blue) * veil;
      }
      if (!surface.isFigure && (color & GLOW) === 0) {
        // The light pools round the subject and falls away toward the far corners.
        const fall =
          0.48 *
          surface.shadowDepth *
          smoothstep(0.04, 0.6, (column / width - poolX) ** 2 * 0.8 + (row / height - 0.42) ** 2);
        red *= 1 - fall * 0.75;
        green *= 1 - fall;
        blue *= 1 - fall;
      }
      pixels[i * 3] = red;
      pixels[i * 3 + 1] = green;
      pixels[i * 3 + 2] = blue;
    }
  };
}

/** Returns RGB pixels, with the regions, normals and softness that the ink pass reads. */
export function shade(frame, lighting) {
  const count = frame.width * frame.height;
  const output = {
    pixels: new Uint8ClampedArray(count * 3),
    regions: new Uint8Array(count),
    facing: new Int8Array(count * 3),
    softness: new Uint8Array(count),
  };
  shadeSparsely(frame, output, rowShader(frame, lighting, output));
  return output;
}
