/** Returns the worn meshes, the skin that is left showing, and how far the soles lift the feet. */
export const dress = (body, _outfit) => ({ meshes: [], bare: body, sole: 0 });
