import { formatFeet, speakFeet } from "../formats/units.js";

export const formatRoomMetres = ({ lengthM, widthM }) =>
  `${lengthM.toFixed(2)} × ${widthM.toFixed(2)} m`;

export const formatRoomFeet = ({ lengthM, widthM }) =>
  `${formatFeet(lengthM)} × ${formatFeet(widthM)}`;

export const speakRoom = ({ name, lengthM, widthM }) =>
  `${name}, ${lengthM} by ${widthM} metres, ${speakFeet(lengthM)} by ${speakFeet(widthM)}`;

const areaOf = (room) => room.lengthM * room.widthM;

/** The room with the greatest area on any floor, or null when no room is measured. */
export const largestRoom = (floorPlans) =>
  floorPlans
    .flatMap((floorPlan) => floorPlan.rooms)
    .reduce((largest, room) => (largest && areaOf(largest) >= areaOf(room) ? largest : room), null);
