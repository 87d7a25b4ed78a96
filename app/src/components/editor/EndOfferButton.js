import useAction from "../../hooks/editor/useAction";
import { endOffer } from "../../services/editor/developments";
import Button from "../ui/Button";

const EndOfferButton = ({ offer }) => {
  const { run, isBusy } = useAction();
  const question = {
    title: `End “${offer.title}” now?`,
    message: "Buyers stop seeing it at once. To run it again, give it a later end.",
    confirmLabel: "End the offer",
    isDestructive: true,
  };
  return (
    <Button
      isSmall
      kind="secondary"
      className="ml-3"
      label="End now"
      aria-label={`End now: ${offer.title}`}
      isBusy={isBusy}
      onPress={() => run(() => endOffer(offer), { question, done: "The offer has ended" })}
    />
  );
};

export default EndOfferButton;
