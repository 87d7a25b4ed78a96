import ChipGroup from "../ui/ChipGroup";

/** Chooses among `labels` by index. */
const FloorSwitch = ({ labels, index, onChoose }) => (
  <ChipGroup
    label="Floor"
    options={[...labels.entries()]}
    value={index}
    onChange={onChoose}
    className="shrink-0 justify-center"
  />
);

export default FloorSwitch;
