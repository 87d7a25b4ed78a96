import { plotTitle } from "@new-homes/domain/plots/plots";
import { dotted } from "@new-homes/domain/formats/words";
import Notice from "../states/Notice";
import Pill from "../ui/Pill";

/** The plot that a request names, or why it no longer can. */
const AboutPlot = ({ plot, isGone }) => {
  if (isGone) {
    return (
      <Notice
        icon="alert-circle-outline"
        title={
          plot?.status === "sold" ? `${plotTitle(plot)} is sold` : "That plot is no longer listed"
        }
        message="Your request will be about the development as a whole."
      />
    );
  }
  if (!plot) return null;
  const isReserved = plot.status === "reserved";
  return (
    <Pill
      icon="home"
      tone={isReserved ? "reserved" : "available"}
      label={dotted(`About ${plotTitle(plot)}`, isReserved && "Reserved")}
      className="self-start"
    />
  );
};

export default AboutPlot;
