import { formatCountdown } from "@new-homes/domain/formats/countdown";
import useClock from "../../hooks/useClock";
import Text from "../ui/Text";

const STEADY_DIGITS = { fontVariant: ["tabular-nums"] };

/** The time left, in the last day. It is a component of its own so that a tick redraws no more. */
const Countdown = ({ at, ...textProps }) => {
  const left = useClock((now) => formatCountdown(at, now));
  return (
    left && (
      <Text testID="countdown" style={STEADY_DIGITS} {...textProps}>
        {`${left} to go`}
      </Text>
    )
  );
};

export default Countdown;
