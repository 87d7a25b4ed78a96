import { View } from "react-native";
import { useSelector } from "react-redux";
import useDevelopment from "../../hooks/catalogue/useDevelopment";
import useViewingForm from "../../hooks/viewings/useViewingForm";
import { selectDepartures } from "../../redux/slices/viewingsSlice";
import FormScroll from "../form/FormScroll";
import Skeleton, { Bone } from "../states/Skeleton";
import Text from "../ui/Text";
import SalesSuite from "./SalesSuite";
import UnsentRequests from "./UnsentRequests";
import ViewingForm from "./ViewingForm";
import ViewingOutcome from "./ViewingOutcome";

const Suite = ({ development, hasDetail, detailError }) => {
  if (development.salesSuite) {
    return <SalesSuite suite={development.salesSuite} developmentName={development.name} />;
  }
  if (hasDetail || detailError) {
    return (
      <Text tone="slate" className="pt-2">
        {hasDetail
          ? "The sales suite has not opened yet. You can still leave your details."
          : "We couldn’t load the sales suite’s details. You can still leave yours."}
      </Text>
    );
  }
  return (
    <Skeleton className="gap-3 pt-2">
      <Bone className="h-6 w-2/3 rounded-full" />
      <Bone className="h-28 rounded-2xl" />
      <Bone className="h-[52px] rounded-full" />
    </Skeleton>
  );
};

const Request = ({ development, state }) => {
  if (state.outcome)
    return <ViewingOutcome outcome={state.outcome} onAnother={state.startAnother} />;
  return (
    <>
      {!state.isSubmitting && (
        <UnsentRequests
          developmentId={development.id}
          exceptId={state.reopenedId}
          onEdit={state.reopen}
        />
      )}
      <ViewingForm state={state} />
    </>
  );
};

/** Someone who came to ask about a plot, or has just asked, sees that before the sales suite. */
const Contact = ({ held, plotId }) => {
  const state = useViewingForm(held.development, plotId);
  const isRequestFirst = Boolean(plotId || state.outcome);
  const request = <Request development={held.development} state={state} />;
  const suite = <Suite {...held} />;
  return (
    // A new scroll view, so that the outcome starts in view.
    <FormScroll key={state.outcome ? "outcome" : "form"}>
      {isRequestFirst ? request : suite}
      <View className="my-1 border-t border-hairline" />
      {isRequestFirst ? suite : request}
    </FormScroll>
  );
};

const ContactTab = ({ developmentId, plotId }) => {
  const held = useDevelopment(developmentId);
  // Each person gets a new form, without the last one's confirmation.
  const key = `${developmentId} ${useSelector(selectDepartures)}`;
  return held.development ? <Contact key={key} held={held} plotId={plotId} /> : null;
};

export default ContactTab;
