import { ScrollView, View } from "react-native";
import Button from "../components/ui/Button";
import SystemModal from "../components/sheets/SystemModal";
import Text from "../components/ui/Text";

// Our own dialog, because Alert.alert does nothing in a browser.
const ConfirmModal = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
}) => (
  <SystemModal label={title} onClose={() => onAnswer(false)}>
    <View className="flex-1 items-center justify-center bg-black/40 px-6 py-16">
      <ScrollView
        className="w-full max-w-sm grow-0 rounded-sheet bg-paper"
        contentContainerClassName="gap-2 p-6"
      >
        <Text level={2}>{title}</Text>
        {message && <Text tone="slate">{message}</Text>}
        <Button
          className="mt-4"
          label={confirmLabel}
          kind={isDestructive ? "danger" : "primary"}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} kind="secondary" onPress={() => onAnswer(false)} />
      </ScrollView>
    </View>
  </SystemModal>
);

export default ConfirmModal;
