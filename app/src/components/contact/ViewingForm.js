import { MESSAGE_LIMIT, viewingDays } from "@new-homes/domain/viewings";
import { countOf } from "@new-homes/domain/formats/words";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import useNow from "../../hooks/useNow";
import useResendWait from "../../hooks/viewings/useResendWait";
import DateField from "../form/DateField";
import { FieldError } from "../form/Field";
import FormField from "../form/FormField";
import PhoneField from "../form/PhoneField";
import Button from "../ui/Button";
import Text from "../ui/Text";
import AboutPlot from "./AboutPlot";
import outsidePreview from "../page/outsidePreview";

const VIEWING = {
  title: "Arrange a viewing",
  intro: "Choose a day, and the sales team will call you to agree a time.",
};
const INTEREST = {
  title: "Register interest",
  intro: "No homes are available here just now. Leave your details, and the sales team will call.",
};

const MessageField = ({ control }) => {
  const { length } = useWatch({ control, name: "message" });
  return (
    <FormField
      multiline
      control={control}
      name="message"
      label="Message (optional)"
      hint={`${length} of ${MESSAGE_LIMIT} characters`}
    />
  );
};

const SendButton = ({ isValid, isSubmitting, submit }) => {
  const secondsToWait = useResendWait();
  const isHeld = secondsToWait > 0 && !isSubmitting;
  const whyNot = isHeld
    ? `You can send another in ${countOf(secondsToWait, "second")}.`
    : "Fill in your name, phone number and date to send.";
  const disabled = isHeld || !isValid;
  return (
    <View className="gap-2">
      <Button label="Send" disabled={disabled} isBusy={isSubmitting} onPress={submit} />
      {disabled && (
        <Text variant="note" className="text-center">
          {whyNot}
        </Text>
      )}
    </View>
  );
};

/** `state` comes from useViewingForm. */
const ViewingForm = ({ state }) => {
  const navigation = useNavigation();
  const { first, last } = viewingDays(useNow());
  const { title, intro } = state.isInterest ? INTEREST : VIEWING;
  const { control, setFocus } = state.form;
  return (
    <View role="form" className="gap-4 pt-2">
      <View className="gap-1.5">
        <Text level={2}>{title}</Text>
        <Text tone="slate">{intro}</Text>
        <AboutPlot {...state.about} />
      </View>
      <FormField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormField as={PhoneField} control={control} name="phone" label="Phone number" />
      <FormField
        as={DateField}
        changeProp="onChange"
        control={control}
        name="preferredDate"
        label="Preferred date"
        min={first}
        max={last}
      />
      <MessageField control={control} />
      <FieldError>{state.failure}</FieldError>
      <SendButton {...state} />
      <Button
        isSmall
        kind="plain"
        label="How we use your details"
        onPress={() => navigation.navigate("Privacy")}
      />
    </View>
  );
};

export default outsidePreview(ViewingForm, "Buyers ask for a viewing here.");
