import {
  BODY_POSITIONS,
  COUNTDOWNS,
  GUIDES,
  SHOT_TYPES,
  SITUATIONS,
  STEP_KEYS,
  SUBJECTS,
} from "../utils/tags";

const VERSION = 1;
const PAGE_ROWS = 50;

const isText = (value) => typeof value === "string";
const isFlag = (value) => typeof value === "boolean";
const isSize = (value) => Number.isFinite(value) && value > 0;
// Ids become file names, so one that could leave its folder makes the row invalid.
const ID = /^[\w-]+$/;
const isId = (value) => isText(value) && ID.test(value);
const isTime = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const oneOf = (values) => (value) => values.includes(value);
const orNull = (check) => (value) => value === null || check(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);

function shape(checks) {
  const fields = Object.keys(checks);
  const tests = Object.values(checks);
  return (value) => {
    if (value == null) return false;
    for (let index = 0; index < fields.length; index += 1) {
      if (!tests[index](value[fields[index]])) return false;
    }
    return true;
  };
}

const isShot = shape({
  id: isId,
  fileUri: isText,
  width: isSize,
  height: isSize,
  takenAt: isTime,
  poseId: orNull(isText),
  title: isText,
  subject: orNull(oneOf(SUBJECTS)),
  situation: orNull(oneOf(SITUATIONS)),
  bodyPosition: orNull(oneOf(BODY_POSITIONS)),
  shotType: oneOf(SHOT_TYPES),
  isSelfie: isFlag,
  isFavorite: isFlag,
  camera: oneOf(["front", "back"]),
  mirrored: isFlag,
  location: orNull(shape({ lat: Number.isFinite, lon: Number.isFinite })),
  photosAssetId: orNull(isText),
});

const isCustomPose = shape({
  id: isId,
  title: isText,
  subject: orNull(oneOf(SUBJECTS)),
  situation: orNull(oneOf(SITUATIONS)),
  bodyPosition: orNull(oneOf(BODY_POSITIONS)),
  keywords: listOf(isText),
  referenceImage: isText,
  recipePhotographer: isText,
  recipeSubject: isText,
  steps: shape(Object.fromEntries(STEP_KEYS.map((key) => [key, isText]))),
  extraSteps: listOf(isText),
  sourceShotId: orNull(isText),
  createdAt: isTime,
});

const SETTINGS = {
  autoSaveToPhotos: { initial: false, check: isFlag },
  locationEnabled: { initial: false, check: isFlag },
  defaultCountdown: { initial: 0, check: oneOf(COUNTDOWNS) },
  defaultGuide: { initial: "off", check: oneOf(GUIDES) },
  mirrorFront: { initial: true, check: isFlag },
};

const wrap = (data) => JSON.stringify({ version: VERSION, data });

/** The data inside a stored document, or undefined when the text isn't one. */
function unwrap(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch {
    return undefined;
  }
  // Throwing counts as a failed read, so a later release's data is never written over.
  if (document?.version > VERSION) throw new Error(`Unknown data format ${document.version}`);
  return document?.version === VERSION ? document.data : undefined;
}

/**
 * Encodes rows as JSON in pieces, a page of rows to each. Rows are never changed in place, so a page with the
 * same rows as last time keeps its text, and the storage adapter doesn't write it again.
 */
function createPageEncoder() {
  let previous = { rows: [], pages: [] };

  function isUnchanged(rows, start) {
    for (let index = start; index < start + PAGE_ROWS; index += 1) {
      if (rows[index] !== previous.rows[index]) return false;
    }
    return true;
  }

  return (rows) => {
    const pages = [];
    for (let start = 0; start < rows.length; start += PAGE_ROWS) {
      const opening = start === 0 ? `{"version":${VERSION},"data":[` : ",";
      pages.push(
        isUnchanged(rows, start)
          ? previous.pages[pages.length]
          : opening + JSON.stringify(rows.slice(start, start + PAGE_ROWS)).slice(1, -1),
      );
    }
    previous = { rows, pages };
    return pages.length > 0 ? [...pages.slice(0, -1), `${pages[pages.length - 1]}]}`] : wrap([]);
  };
}

/** `decode` keeps every valid row, and says whether it had to leave anything out. */
function listFormat(isRow, idField) {
  return {
    empty: [],
    encode: createPageEncoder(),
    decode(text) {
      const rows = unwrap(text);
      if (!Array.isArray(rows)) return { value: [], damaged: true };
      const seen = new Set();
      const value = rows.filter((row) => isRow(row) && !seen.has(row[idField]) && seen.add(row[idField]));
      return { value, damaged: value.length < rows.length };
    },
  };
}

function readSettings(stored) {
  const value = {};
  let damaged = false;
  for (const [name, { initial, check }] of Object.entries(SETTINGS)) {
    const valid = check(stored?.[name]);
    value[name] = valid ? stored[name] : initial;
    damaged ||= !valid;
  }
  return { value, damaged };
}

/** How each storage key's document is written and read. */
export const FORMATS = {
  shots: listFormat(isShot, "id"),
  customPoses: listFormat(isCustomPose, "id"),
  favorites: listFormat(shape({ poseId: isText, addedAt: isTime }), "poseId"),
  settings: {
    empty: readSettings().value,
    encode: wrap,
    decode: (text) => readSettings(unwrap(text)),
  },
};
