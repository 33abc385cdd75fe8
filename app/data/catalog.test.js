import fs from "node:fs";
import path from "node:path";
import { BODY_POSITIONS, SITUATIONS, STEP_KEYS, SUBJECTS } from "../utils/tags";
import { builtInCatalog } from "./catalog";
import releasedPoseIds from "./fixtures/releasedPoseIds.json";

const FOLDER = path.join(__dirname, "../../assets/poses");
const IMAGES = { referenceImage: "reference", thumbnailImage: "thumbnail", outlineImage: "outline" };
const { poses, byId } = builtInCatalog();

const isWords = (value) => typeof value === "string" && value !== "" && value === value.trim();
const isTime = (value) => !Number.isNaN(Date.parse(value));
const idsFailing = (check) => poses.filter((pose) => !check(pose)).map((pose) => pose.id);

test("holds at least 840 plans, each with its own id and title", () => {
  expect(poses.length).toBeGreaterThanOrEqual(840);
  expect(byId.size).toBe(poses.length);
  expect(new Set(poses.map((pose) => pose.title.toLowerCase())).size).toBe(poses.length);
});

test("keeps every released id, since shots and favorites refer to them", () => {
  expect(releasedPoseIds.filter((id) => !byId.has(id))).toEqual([]);
});

test("holds at least 3 plans for each of the 144 combinations of subject, situation and body position", () => {
  const cells = SUBJECTS.flatMap((subject) =>
    SITUATIONS.flatMap((situation) =>
      BODY_POSITIONS.map((position) => `${subject} ${situation} ${position}`),
    ),
  );
  const taken = poses.map((pose) => `${pose.subject} ${pose.situation} ${pose.bodyPosition}`);
  expect(cells).toHaveLength(144);
  expect(cells.filter((cell) => taken.filter((other) => other === cell).length < 3)).toEqual([]);
});

test.each(
  Object.entries({
    // Android drops every other character from an asset's name, so two ids could collide.
    "an id that Android keeps whole": (pose) => /^[a-z0-9_]+$/.test(pose.id),
    "the marks of a built-in": (pose) => pose.builtIn === true && pose.sourceShotId === null,
    "a title of at most 80 characters": (pose) => isWords(pose.title) && pose.title.length <= 80,
    "known tags": (pose) =>
      SUBJECTS.includes(pose.subject) &&
      SITUATIONS.includes(pose.situation) &&
      BODY_POSITIONS.includes(pose.bodyPosition),
    keywords: (pose) => pose.keywords.length > 0 && pose.keywords.every(isWords),
    "both recipes and a common mistake": (pose) =>
      [pose.recipePhotographer, pose.recipeSubject, pose.commonMistake].every(isWords),
    "five steps": (pose) =>
      STEP_KEYS.every((key) => isWords(pose.steps[key])) && Array.isArray(pose.extraSteps),
    "a lens, height and distance": ({ setup }) => [setup.lens, setup.height, setup.distance].every(isWords),
    "a tint": (pose) => /^#[0-9a-f]{6}$/i.test(pose.tint),
    "its dates": (pose) => isTime(pose.createdAt) && isTime(pose.updatedAt),
    "similar plans that exist": (pose) =>
      pose.similar.length > 0 && pose.similar.every((id) => id !== pose.id && byId.has(id)),
  }),
)("every plan has %s", (_, check) => {
  expect(idsFailing(check)).toEqual([]);
});

test.each(Object.entries(IMAGES))("every %s is a file that the image map requires", (field, kind) => {
  const imageMap = fs.readFileSync(path.join(FOLDER, "images.js"), "utf8");
  const required = new Set([...imageMap.matchAll(/require\("\.\/([^"]+)"\)/g)].map(([, file]) => file));
  const isBundled = (file) => required.has(file) && fs.statSync(path.join(FOLDER, file)).size > 0;
  expect(idsFailing((pose) => pose[field] === `${kind}/${pose.id}.webp` && isBundled(pose[field]))).toEqual(
    [],
  );
});
