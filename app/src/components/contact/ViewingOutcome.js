import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { formatDay } from "@new-homes/domain/formats/ukTime";
import { useEffect } from "react";
import { announce } from "../../services/screenReader/announce";
import EmptyState from "../states/EmptyState";

const WAITING = {
  icon: "time-outline",
  title: "Waiting to send",
  message:
    "We can’t reach the sales suite just now. Your request is saved on this device, and will go as soon as the app is open and connected.",
};

const sent = ({ phone, preferredDate }) => ({
  icon: "checkmark-circle-outline",
  title: "Request sent",
  message: `You asked for ${formatDay(preferredDate, Date.now())}. The sales team will call you on ${formatUkPhone(phone)} to confirm.`,
});

const ViewingOutcome = ({ outcome, onAnother }) => {
  const words = outcome.isWaiting ? WAITING : sent(outcome);
  useEffect(() => {
    announce(words.title);
  }, [words.title]);
  const action = { label: "Send another request", kind: "secondary", onPress: onAnother };
  return <EmptyState {...words} action={action} />;
};

export default ViewingOutcome;
