import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { statusTones } from "../../constants/theme";
import Pill from "../ui/Pill";

const StatusPill = ({ status }) => (
  <Pill label={PLOT_STATUS_LABELS[status]} tone={statusTones[status]} />
);

export default StatusPill;
