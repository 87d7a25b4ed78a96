import { bedroomsChoices } from "@new-homes/domain/homes/bedrooms";
import { formatShortPrice } from "@new-homes/domain/formats/money";
import { CHOICE_LABELS, filterChoices, toggleChoice } from "@new-homes/domain/plots/plotFilters";
import { priceCeilings } from "./priceCeilings";

const listOptions = (filters, list, values) =>
  values.map((value) => ({
    role: "checkbox",
    label: CHOICE_LABELS[list](value),
    isChosen: filters[list].includes(value),
    result: toggleChoice(filters, list, value),
  }));

const statusSummary = ({ statuses }) =>
  statuses.length > 1 ? `${statuses.length} statuses` : CHOICE_LABELS.statuses(statuses[0]);

/**
 * The three menus over the plan, with choices taken from its plots. A menu in use has a `summary`,
 * and each option holds the filters that are the `result` of pressing it.
 */
export const filterMenus = (plots, filters) => {
  const { bedrooms, statuses } = filterChoices({ plots, filters });
  const { maxPriceGbp } = filters;
  return [
    {
      name: "Beds",
      summary: filters.bedrooms.length > 0 ? bedroomsChoices(filters.bedrooms) : null,
      options: listOptions(filters, "bedrooms", bedrooms),
    },
    {
      name: "Max price",
      summary: maxPriceGbp === null ? null : `Up to ${formatShortPrice(maxPriceGbp)}`,
      options: priceCeilings(plots, maxPriceGbp).map((gbp) => ({
        role: "radio",
        label: formatShortPrice(gbp),
        isChosen: gbp === maxPriceGbp,
        result: { ...filters, maxPriceGbp: gbp === maxPriceGbp ? null : gbp },
      })),
    },
    {
      name: "Status",
      summary: filters.statuses.length > 0 ? statusSummary(filters) : null,
      options: listOptions(filters, "statuses", statuses),
    },
  ].filter((menu) => menu.options.length > 0);
};
