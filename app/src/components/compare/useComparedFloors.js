import { alignFloors, relativeSides } from "@new-homes/domain/homes/floorPlans";
import { useState } from "react";

/** The floors to choose among, and `cellProps(index)` for each column's plan of the chosen one. */
const useComparedFloors = (columns) => {
  const floors = alignFloors(columns.map((column) => column.floorPlans ?? []));
  const labels = floors.map((floor) => floor.label);
  const [chosen, setChosen] = useState({ index: 0 });
  // Floors come and go with the plots, so a choice follows its name when its place has changed.
  const hasStayed = chosen.index < labels.length && labels[chosen.index] === chosen.label;
  const index = hasStayed ? chosen.index : Math.max(0, labels.indexOf(chosen.label));
  const { plans } = floors[index];

  const [aspects, setAspects] = useState({});
  const drawingOf = ({ plot, floorPlans }, place) =>
    plans[place]?.imageUrl && {
      areaM2: plot.areaM2 / floorPlans.length,
      aspect: aspects[plans[place].imageUrl] ?? 1,
    };
  const sides = relativeSides(columns.map(drawingOf));

  return {
    labels,
    index,
    choose: (next) => setChosen({ index: next, label: labels[next] }),
    isScaled: sides.filter(Boolean).length > 1,
    cellProps: (place) => ({
      floorPlan: plans[place],
      side: sides[place],
      onLoad: ({ width, height }) =>
        setAspects((known) => ({ ...known, [plans[place].imageUrl]: width / height })),
    }),
  };
};

export default useComparedFloors;
