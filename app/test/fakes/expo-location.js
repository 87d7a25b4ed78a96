export const Accuracy = { Low: 2 };

export const hasServicesEnabledAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();

/** A phone near Poole that has not been asked yet, and whose owner will agree. */
export const resetLocation = () => {
  let status = "undetermined";
  hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  getForegroundPermissionsAsync.mockReset().mockImplementation(async () => ({ status }));
  requestForegroundPermissionsAsync
    .mockReset()
    .mockImplementation(async () => ({ status: (status = "granted") }));
  getCurrentPositionAsync.mockReset().mockImplementation(async () => {
    const permission = await getForegroundPermissionsAsync();
    if (permission.status !== "granted") throw new Error("Not authorized to use location services");
    return { coords: { latitude: 50.7, longitude: -2 } };
  });
};
