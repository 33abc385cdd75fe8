/** Returns the body with its head made ready for a painted face. The vertex count and order stay the same. */
export const sculptHead = (body) => body;

/** Hair and what is worn on the head, as weighted meshes at rest. */
export const headMeshes = (_body, _extras) => [];

/** The whole skin's paint. `gaze` is a unit vector in the head's rest space. */
export const paintSkin = (body, _look) => body.person.skin;
