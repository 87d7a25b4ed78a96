export const Accuracy = { Low: 2 };

export const hasServicesEnabledAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();
