import { PLOT_ONLY_FACTS } from "@new-homes/domain/catalogue/listingFacts";
import { canMoveStatus, PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { plotFormSchema } from "@new-homes/domain/schemas/catalogue";
import { useWatch } from "react-hook-form";
import HotspotField from "../../../components/editor/fields/HotspotField";
import ListingFactFields from "../../../components/editor/fields/ListingFactFields";
import DeleteButton from "../../../components/editor/form/DeleteButton";
import Disclosure from "../../../components/editor/form/Disclosure";
import FormPage from "../../../components/editor/form/FormPage";
import RecordField from "../../../components/editor/form/RecordField";
import PlotHistory from "../../../components/editor/PlotHistory";
import withDevelopment from "../../../components/editor/withDevelopment";
import usePartForm from "../../../hooks/editor/forms/usePartForm";
import { plotQuestions } from "../../../services/editor/questions";
import { atReleasePrice, releasePriceNotice } from "../../../services/editor/releases";
import { plotFields } from "../../../services/editor/fields/recordFields";

/** A plot that is new, or whose status moves, is in no release. */
const withReleasePrice = ({ releasePriceGbp, ...body }) =>
  releasePriceGbp === undefined || body.status ? body : { ...body, releasePriceGbp };

const LEAVES_RELEASE = "It will be left out of its release, and buyers will see this price.";

const PlotFormScreen = ({ development, record }) => {
  const { houseTypes } = development;
  const release = development.releases.find(({ id }) => id === record?.releaseId);
  const state = usePartForm({
    development,
    record,
    list: "plots",
    fields: plotFields(development),
    schema: plotFormSchema,
    toBody: withReleasePrice,
    defaults: {
      status: "coming_soon",
      houseTypeId: houseTypes.length === 1 ? houseTypes[0].id : null,
    },
    questions: (after, before) =>
      release && after.status === "coming_soon"
        ? plotQuestions(atReleasePrice(after), atReleasePrice(before), development.plots)
        : plotQuestions(after, before, development.plots),
  });
  const isComingSoon = useWatch({ control: state.form.control, name: "status" }) === "coming_soon";
  const from = state.form.formState.defaultValues.status;
  const statuses = Object.entries(PLOT_STATUS_LABELS).filter(
    ([status]) => !record || canMoveStatus(from, status),
  );

  const identity = (
    <>
      <RecordField name="plotNumber" />
      <RecordField name="houseTypeId" />
    </>
  );
  // Most visits to a plot are to change its status or price, so those then come first.
  return (
    <FormPage
      title={record ? `Plot ${record.plotNumber}` : "New plot"}
      subtitle={development.name}
      state={state}
    >
      {!record && identity}
      <RecordField name="status" options={statuses} />
      {release && isComingSoon ? (
        <RecordField
          key="release"
          name="releasePriceGbp"
          hint={releasePriceNotice(release, record)}
          onSubmitEditing={state.submit}
        />
      ) : (
        <RecordField
          name="priceGbp"
          {...(release && { hint: LEAVES_RELEASE })}
          onSubmitEditing={record && state.submit}
        />
      )}
      {record && identity}
      {Object.keys(PLOT_ONLY_FACTS).map((name) => (
        <RecordField key={name} name={name} />
      ))}
      <HotspotField development={development} plotId={record?.id} />
      <ListingFactFields intro="Give only those that differ from the development’s." />
      {record && (
        <Disclosure title="Price and status history">
          <PlotHistory plotId={record.id} />
        </Disclosure>
      )}
      <DeleteButton
        label="Delete this plot"
        name={`plot ${record?.plotNumber}`}
        consequence="Buyers who saved it will see “No longer listed”."
      />
    </FormPage>
  );
};

export default withDevelopment(PlotFormScreen, "plots");
