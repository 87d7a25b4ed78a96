import { sortForSearch } from "@new-homes/domain/plots/plotOrder";
import { hotspotPoint } from "@new-homes/domain/plots/hotspots";
import { createGrid } from "./grid";

const SAME_PLACE = 0.002;

/** Each point on the plan that has `plots`: one house, or the flats of a block. */
export const placesOf = (plots) => {
  const grid = createGrid(SAME_PLACE);
  const places = [];
  for (const plot of plots) {
    const { x, y } = hotspotPoint(plot);
    const block = grid.findNear({ x, y }, (at) => Math.hypot(at.x - x, at.y - y) < SAME_PLACE);
    if (block) block.plots.push(plot);
    else {
      places.push({ x, y, plots: [plot] });
      grid.add(places.at(-1));
    }
  }
  return places;
};

/**
 * A place under the filters, whose `matchingIds` are null while none is in force. Its `choices` are
 * its matches, or all its plots if it `isDimmed`, and `plot` is the one that a tap opens first.
 */
export const hotspotOf = ({ x, y, plots }, matchingIds) => {
  const matches = matchingIds ? plots.filter(({ id }) => matchingIds.has(id)) : plots;
  const isDimmed = matches.length === 0;
  const choices = isDimmed ? plots : matches;
  const plot = choices.length === 1 ? choices[0] : sortForSearch(choices)[0];
  return { x, y, plots, choices, plot, isDimmed };
};
