import { wantsAlert } from "@new-homes/domain/alerts/audience";
import { withDevelopment, withOnlyDevelopment } from "@new-homes/domain/alerts/choices";
import { promised } from "@new-homes/domain/alerts/kinds";
import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useConfirm } from "../../contexts/ConfirmContext";
import {
  changePreferences,
  currentPreferences,
  subscribeToPreferences,
} from "../../services/alerts/editPreferences";
import { askToNotify } from "../../services/alerts/permission";
import { getCatalogue } from "../../services/catalogue/cache";
import { showToast } from "../../services/toast";
import useAfterSignIn from "./useAfterSignIn";

const nameOf = (id) => getCatalogue().entries[id]?.summary.name ?? "this development";

const narrowTo = async (id, confirm) => {
  const isSure = await confirm({
    title: `Only ${nameOf(id)}?`,
    message: `This ends new-development alerts. You will hear only of ${promised("here")} here.`,
    confirmLabel: "Only this one",
    cancelLabel: "Keep all developments",
  });
  if (isSure && (await changePreferences((before) => withOnlyDevelopment(before, id)))) {
    showToast(`Alerts are on for ${nameOf(id)} only`);
  }
};

const follow = async (id, confirm) => {
  // The toast waits for the system's question, which would cover it.
  const [isSaved, permission] = await Promise.all([
    changePreferences((before) => withDevelopment(before, id)),
    askToNotify(),
  ]);
  if (!isSaved) return;
  const isForAll = wantsAlert(currentPreferences(), { kind: "new_development" });
  const words = `Alerts are on for ${isForAll ? "all developments" : nameOf(id)}`;
  showToast(permission === "granted" ? words : `${words}, but show only while the app is open`, {
    action: isForAll ? { label: "Only this one", onPress: () => narrowTo(id, confirm) } : undefined,
  });
};

/**
 * Whether the buyer hears of a development, and what its bell does. Rows have bells by the dozen,
 * so this starts no query, and redraws only when the answer changes.
 */
const useBell = (developmentId) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOn = useSyncExternalStore(subscribeToPreferences, () =>
    wantsAlert(currentPreferences(), { kind: "offer", developmentId }),
  );
  const turnOn = useAfterSignIn((id) => follow(id, confirm));
  return {
    isOn,
    press: () => (isOn ? navigation.navigate("AlertSettings") : turnOn(developmentId)),
  };
};

export default useBell;
