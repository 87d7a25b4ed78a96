import { describeFacts, factsForPlot } from "@new-homes/domain/catalogue/listingFacts";
import { offerAppliesTo } from "@new-homes/domain/catalogue/offers";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { hasHotspot } from "@new-homes/domain/plots/hotspots";
import AlertPrompt from "../alerts/AlertPrompt";
import ListingFacts from "../development/ListingFacts";
import OfferBanner from "../development/OfferBanner";
import OnceAppeared from "../ui/OnceAppeared";
import LoadFailed from "../states/LoadFailed";
import MenuRow from "../lists/MenuRow";
import Picture from "../ui/Picture";
import SectionHeading from "../lists/SectionHeading";
import Skeleton, { Bone } from "../states/Skeleton";
import FactStrip from "./FactStrip";
import FloorPlans from "./FloorPlans";
import PlotHeading from "./PlotHeading";

const PlansPending = ({ isUnreachable, onRetry }) =>
  isUnreachable ? (
    <LoadFailed what="the floor plans" onRetry={onRetry} />
  ) : (
    <Skeleton>
      <Bone className="h-80 rounded-picture" />
    </Skeleton>
  );

/** The body of the Plot screen. The price can be known before the development's floor plans are. */
const PlotDetails = ({ plot, development, floorPlans, isUnreachable, onRetry }) => {
  const navigation = useNavigation();
  const { id: plotId, developmentId } = plot;
  const facts = factsForPlot(plot, development ?? {});
  const hasMoreToTell = Boolean(plot.imageUrl) || describeFacts(facts).length > 0;
  return (
    <View className="gap-4 px-4 pb-6">
      <PlotHeading plot={plot} development={development} />
      {plot.status === "coming_soon" && <AlertPrompt plot={plot} />}
      <FactStrip plot={plot} tenure={facts.tenure} />
      {floorPlans ? (
        <FloorPlans plotId={plotId} floorPlans={floorPlans} />
      ) : (
        <PlansPending isUnreachable={isUnreachable} onRetry={onRetry} />
      )}
      <OnceAppeared>
        {development?.offers
          .filter((offer) => offerAppliesTo(offer, plot))
          .map((offer) => (
            <OfferBanner key={offer.id} offer={offer} />
          ))}
        <View>
          {hasMoreToTell && <SectionHeading>About this home</SectionHeading>}
          {plot.imageUrl && (
            <Picture
              url={plot.imageUrl}
              size="screen"
              label={plot.houseTypeName}
              className="my-2 aspect-[3/2] rounded-picture"
            />
          )}
          <ListingFacts facts={facts} />
        </View>
        <View>
          {hasHotspot(plot) && development?.sitePlanImageUrl && (
            <MenuRow
              icon="location-outline"
              label="Show on the site plan"
              onPress={() => navigation.push("Development", { developmentId, tab: "site", plotId })}
            />
          )}
          {development && (
            <MenuRow
              icon="home-outline"
              label={`More about ${development.name}`}
              onPress={() => navigation.push("Development", { developmentId })}
            />
          )}
        </View>
      </OnceAppeared>
    </View>
  );
};

export default PlotDetails;
