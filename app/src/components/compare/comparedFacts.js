import { bedroomsFigure } from "@new-homes/domain/homes/bedrooms";
import { plotPriceLabel } from "@new-homes/domain/plots/plots";
import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import {
  formatRoomFeet,
  formatRoomMetres,
  largestRoom,
  speakRoom,
} from "@new-homes/domain/homes/rooms";
import { formatSquareFeet, formatSquareMetres } from "@new-homes/domain/formats/units";
import { statusTones } from "../../constants/theme";

const describeLargestRoom = ({ floorPlans }) => {
  if (!floorPlans) return null;
  const room = largestRoom(floorPlans);
  if (!room) return { value: "Not measured" };
  return {
    value: room.name,
    detail: `${formatRoomMetres(room)}\n${formatRoomFeet(room)}`,
    spoken: speakRoom(room),
  };
};

/** Compare's rows. `of` gives a plot's `{value, detail, tone, spoken}`, or null if not yet known. */
export const COMPARED_FACTS = [
  { name: "Price", of: ({ plot }) => ({ value: plotPriceLabel(plot) }) },
  {
    name: "Status",
    of: ({ plot }) => ({ value: PLOT_STATUS_LABELS[plot.status], tone: statusTones[plot.status] }),
  },
  {
    name: "Floor area",
    of: ({ plot }) => ({
      value: formatSquareMetres(plot.areaM2),
      detail: formatSquareFeet(plot.areaM2),
    }),
  },
  { name: "Bedrooms", of: ({ plot }) => ({ value: bedroomsFigure(plot.bedrooms) }) },
  { name: "Largest room", of: describeLargestRoom },
];
