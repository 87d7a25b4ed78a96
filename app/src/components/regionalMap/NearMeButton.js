import { softShadow } from "../../constants/theme";
import Button from "../ui/Button";

const NearMeButton = ({ nearMe: { locate, isLocating }, isFloating }) => (
  <Button
    label="Near me"
    icon="navigate-outline"
    kind="secondary"
    isSmall
    isBusy={isLocating}
    style={isFloating ? { ...softShadow, borderWidth: 0 } : undefined}
    onPress={locate}
  />
);

export default NearMeButton;
