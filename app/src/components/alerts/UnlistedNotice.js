import { withAllDevelopments } from "@new-homes/domain/alerts/choices";
import useUnlistedChoices from "../../hooks/alerts/useUnlistedChoices";
import Notice from "../states/Notice";
import Button from "../ui/Button";

/** Says when a development that was chosen for alerts has been withdrawn, and so sends none. */
const UnlistedNotice = ({ onChange }) => {
  const { count, isSilent } = useUnlistedChoices();
  if (count === 0) return null;
  const words =
    count === 1
      ? "A development that you chose is no longer listed."
      : `${count} developments that you chose are no longer listed.`;
  if (!isSilent) {
    return (
      <Notice icon="information-circle-outline" message={`${words} The rest still alert you.`} />
    );
  }
  return (
    <Notice
      icon="notifications-off-outline"
      title="You won’t hear of any offers"
      message={`${words} Choose another below, or hear of them all.`}
    >
      <Button
        isSmall
        kind="secondary"
        className="mt-1 self-start"
        label="Hear of all developments"
        onPress={() => onChange(withAllDevelopments)}
      />
    </Notice>
  );
};

export default UnlistedNotice;
