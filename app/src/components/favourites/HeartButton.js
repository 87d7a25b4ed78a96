import useHeart from "../../hooks/favourites/useHeart";
import RoundButton from "../ui/RoundButton";
import outsidePreview from "../page/outsidePreview";

/** Saves a plot or removes it. Other props are RoundButton's. */
const HeartButton = ({ plot, ...props }) => {
  const { isSaved, toggle } = useHeart(plot);
  return (
    <RoundButton
      label={
        isSaved
          ? `Remove plot ${plot.plotNumber} from favourites`
          : `Save plot ${plot.plotNumber} to favourites`
      }
      icon={isSaved ? "heart" : "heart-outline"}
      tone={isSaved ? "heart" : "ink"}
      onPress={toggle}
      {...props}
    />
  );
};

export default outsidePreview(HeartButton);
