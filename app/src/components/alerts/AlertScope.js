import {
  withAllDevelopments,
  withDevelopment,
  withOnlyDevelopment,
  withoutDevelopment,
} from "@new-homes/domain/alerts/choices";
import { useState } from "react";
import { View } from "react-native";
import useDevelopments from "../../hooks/catalogue/useDevelopments";
import { showToast } from "../../services/toast";
import Chip from "../ui/Chip";
import Text from "../ui/Text";
import UnlistedNotice from "./UnlistedNotice";

const HINTS = {
  all: "Includes every new development, as it is released.",
  none: "Ticking one ends new-development alerts. Until you do, you hear about all of them.",
  some: "Releases and offers at these only. New-development alerts need “All developments”.",
};

/** All developments, or a choice of them. */
const AlertScope = ({ developmentIds, onChange }) => {
  const { developments } = useDevelopments();
  const [hasOpenedChoice, setHasOpenedChoice] = useState(false);
  const hasChosen = developmentIds.length > 0;
  const isChoosing = hasChosen || hasOpenedChoice;
  const ticked = developments.filter(({ id }) => developmentIds.includes(id));

  const chooseAll = () => {
    setHasOpenedChoice(false);
    if (hasChosen) onChange(withAllDevelopments);
  };
  const toggle = (id) => {
    if (!developmentIds.includes(id)) {
      const add = hasChosen ? withDevelopment : withOnlyDevelopment;
      onChange((preferences) => add(preferences, id));
    } else if (ticked.length > 1) onChange((preferences) => withoutDevelopment(preferences, id));
    else showToast("Keep at least one development, or switch these alerts off.");
  };

  return (
    <View className="gap-1 pb-2">
      <UnlistedNotice onChange={onChange} />
      <View role="radiogroup" aria-label="Alerts for" className="flex-row flex-wrap gap-x-2">
        <Chip role="radio" label="All developments" isChosen={!isChoosing} onPress={chooseAll} />
        <Chip
          role="radio"
          label="Choose"
          isChosen={isChoosing}
          onPress={() => setHasOpenedChoice(true)}
        />
      </View>
      <Text variant="note" aria-live="polite">
        {isChoosing ? HINTS[hasChosen ? "some" : "none"] : HINTS.all}
      </Text>
      {isChoosing && (
        <View role="group" aria-label="Developments" className="flex-row flex-wrap gap-x-2">
          {[...developments]
            .sort((a, b) => a.name.localeCompare(b.name))
            .map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isChosen={developmentIds.includes(id)}
                icon={developmentIds.includes(id) ? "checkmark" : "add"}
                onPress={() => toggle(id)}
              />
            ))}
        </View>
      )}
    </View>
  );
};

export default AlertScope;
