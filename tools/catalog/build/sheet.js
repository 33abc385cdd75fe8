// Contact sheets: pictures in a grid, each with its words beneath.
import sharp from "sharp";

const escaped = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function caption({ title, text = "" }, width, height) {
  const markup = `<span foreground="#ffaa00"><b>${escaped(title)}</b></span>\n<span foreground="white">${escaped(text)}</span>`;
  return sharp({ text: { text: markup, font: "sans 14", width: width - 16, rgba: true } })
    .resize(width - 16, height - 8, { fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer();
}

/** `tiles` are { image, title, text }, where image is a file or buffer. */
export async function contactSheet(tiles, { columns, width, captionHeight = 0 }) {
  const pictureHeight = Math.round((width * 4) / 3);
  const height = pictureHeight + captionHeight;
  const layers = await Promise.all(
    tiles.map(async (tile, index) => {
      const [left, top] = [(index % columns) * width, Math.floor(index / columns) * height];
      const picture = {
        input: await sharp(tile.image)
          .resize(width - 4, pictureHeight - 4)
          .toBuffer(),
        left: left + 2,
        top: top + 2,
      };
      if (!captionHeight) return [picture];
      return [
        picture,
        { input: await caption(tile, width, captionHeight), left: left + 8, top: top + pictureHeight + 4 },
      ];
    }),
  );
  const size = {
    width: width * Math.min(columns, tiles.length),
    height: height * Math.ceil(tiles.length / columns),
  };
  return sharp({ create: { ...size, channels: 3, background: "#000" } }).composite(layers.flat());
}
