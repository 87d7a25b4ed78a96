import { distanceBetween } from "@new-homes/domain/distance";

/** Each development with its distance in `metres` from `centre`. */
const nearestFirst = (developments, centre) =>
  developments
    .map((development) => ({ development, metres: distanceBetween(centre, development) }))
    .sort((a, b) => a.metres - b.metres);

export default nearestFirst;
