import { use } from "react";
import Button from "../../ui/Button";
import RecordFormContext from "./RecordFormContext";

/** Shows only for a record that exists. `name` and `consequence` go into the question. */
const DeleteButton = ({ label, name, consequence }) => {
  const { removal } = use(RecordFormContext);
  if (!removal) return null;
  return (
    <Button
      kind="secondary"
      icon="trash-outline"
      className="mt-4"
      label={label}
      isBusy={removal.isBusy}
      onPress={() => removal.ask(name, consequence)}
    />
  );
};

export default DeleteButton;
