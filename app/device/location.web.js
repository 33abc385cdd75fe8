const PERMISSION_DENIED = 1;

const position = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export const location = {
  // A browser asks for permission only when a position is requested. The answer is thrown away.
  requestPermission: () =>
    position({ maximumAge: Infinity, timeout: 1 }).then(
      () => true,
      (error) => error.code > PERMISSION_DENIED,
    ),

  async read() {
    const { coords } = await position({ maximumAge: 15000, timeout: 10000 });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
