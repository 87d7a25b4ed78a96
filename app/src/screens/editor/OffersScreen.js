import { formatMoment } from "@new-homes/domain/formats/ukTime";
import { countOf, dotted } from "@new-homes/domain/formats/words";
import EndOfferButton from "../../components/editor/EndOfferButton";
import RecordListPage from "../../components/editor/RecordListPage";
import RecordRow from "../../components/editor/RecordRow";
import withDevelopment, { NEW } from "../../components/editor/withDevelopment";
import Pill from "../../components/ui/Pill";
import useNow from "../../hooks/useNow";
import { isRunning, offerPill } from "../../services/editor/labels";

const lastEndingFirst = (a, b) => Date.parse(b.endsAt) - Date.parse(a.endsAt);

const OffersScreen = ({ development, navigation }) => {
  const now = useNow();
  const open = (recordId) =>
    navigation.navigate("OfferForm", { developmentId: development.id, recordId });
  return (
    <RecordListPage
      title="Offers"
      development={development}
      records={[...development.offers].sort(lastEndingFirst)}
      add={{ label: "Add an offer", onPress: () => open(NEW) }}
      empty={{
        icon: "pricetag-outline",
        title: "No offers yet",
        message: "Buyers see an offer from its start to its end.",
      }}
      renderRow={(offer) => (
        <RecordRow
          title={offer.title}
          detail={dotted(
            `${formatMoment(offer.startsAt, now)} to ${formatMoment(offer.endsAt, now)}`,
            offer.plotIds ? countOf(offer.plotIds.length, "plot") : "All plots",
          )}
          pill={<Pill {...offerPill(offer, now)} />}
          onPress={() => open(offer.id)}
        >
          {isRunning(offer, now) && <EndOfferButton offer={offer} />}
        </RecordRow>
      )}
    />
  );
};

export default withDevelopment(OffersScreen);
