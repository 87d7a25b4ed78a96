/** Two corners of the southern region: where the map goes when it has nowhere better to be. */
export const SOUTHERN_REGION = [
  { lat: 50.55, lng: -2.6 },
  { lat: 51.6, lng: 0.3 },
];
