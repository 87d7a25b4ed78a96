import { useNavigation } from "@react-navigation/native";
import Button from "../ui/Button";

const ViewingCell = ({ column: { plot } }) => {
  const navigation = useNavigation();
  if (!plot || plot.status === "sold") return null;
  const { id: plotId, developmentId, plotNumber } = plot;
  return (
    <Button
      isSmall
      label="Arrange a viewing"
      aria-label={`Arrange a viewing of plot ${plotNumber}`}
      className="mt-2"
      onPress={() => navigation.push("Development", { developmentId, tab: "contact", plotId })}
    />
  );
};

export default ViewingCell;
