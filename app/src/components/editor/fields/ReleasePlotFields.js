import { plotTitle } from "@new-homes/domain/plots/plots";
import { use } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { editorPriceLabel } from "../../../services/editor/labels";
import Button from "../../ui/Button";
import RecordField from "../form/RecordField";
import RecordFormContext from "../form/RecordFormContext";
import ChoiceField from "./ChoiceField";

/** The plots of a release: chips to choose them, and then a price for each. */
const ReleasePlotFields = ({ plots, releaseId }) => {
  const { form, fields } = use(RecordFormContext);
  const { control } = form;
  const { fields: items, replace } = useFieldArray({ control, name: "plots" });
  const error = useFormState({ control, name: "plots" }).errors.plots;
  const indexes = new Map(items.map(({ plotId }, index) => [plotId, index]));
  const offered = plots.filter(
    (plot) =>
      indexes.has(plot.id) ||
      (plot.status === "coming_soon" && (plot.releaseId ?? releaseId) === releaseId),
  );
  const offeredIds = offered.map(({ id }) => id);

  const choose = (plotIds) => {
    const typed = form.getValues("plots");
    replace(plotIds.map((plotId) => typed[indexes.get(plotId)] ?? { plotId, priceGbp: "" }));
  };

  return (
    <>
      <ChoiceField
        isMultiple
        label="Plots"
        hint={
          offered.length > 0
            ? "Buyers don’t see the prices given here until the release."
            : "A release takes coming-soon plots that are in no other release. There are none."
        }
        error={(error?.root ?? error)?.message}
        options={offered.map(({ id, plotNumber }) => [id, `Plot ${plotNumber}`])}
        value={[...indexes.keys()]}
        onChange={choose}
      />
      {offered.some(({ id }) => !indexes.has(id)) && (
        <Button isSmall kind="secondary" label="Choose all" onPress={() => choose(offeredIds)} />
      )}
      {offered
        .filter(({ id }) => indexes.has(id))
        .map((plot) => (
          <RecordField
            key={items[indexes.get(plot.id)].id}
            name={`plots.${indexes.get(plot.id)}.priceGbp`}
            field={fields.plots.items.fields.priceGbp}
            label={`${plotTitle(plot)} (£)`}
            placeholder={editorPriceLabel(plot)}
          />
        ))}
    </>
  );
};

export default ReleasePlotFields;
