// Four boxes that hold all of the UK. A single one would take in Dublin and the north of France.
const UK = [
  { south: 49.8, north: 51.5, west: -6.5, east: 0 },
  { south: 50.5, north: 52, west: -5.8, east: 1.5 },
  { south: 51.5, north: 61, west: -5.8, east: 1.8 },
  { south: 54, north: 61, west: -8.7, east: -5.8 },
];

export const isInUk = ({ lat, lng }) =>
  UK.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );

export const isSwapped = ({ lat, lng }) => isInUk({ lat: lng, lng: lat });
