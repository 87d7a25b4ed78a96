import { View } from "react-native";
import { FieldError } from "../form/Field";
import FormScroll from "../form/FormScroll";
import Page from "../page/Page";
import TopBar from "../page/TopBar";
import Button from "../ui/Button";
import Text from "../ui/Text";

/** The page that signing in, registering and resetting share: fields in one box, a button, links. */
const AccountFormPage = ({ title, intro, action, state, links, onBack, children }) => (
  <Page hasBanner={false}>
    <TopBar onBack={onBack} />
    <FormScroll>
      <View role="form" className="w-full max-w-md gap-4 self-center">
        <View className="gap-2 pb-2 pt-2">
          <Text level={1}>{title}</Text>
          <Text tone="slate">{intro}</Text>
        </View>
        <View className="overflow-hidden rounded-picture border border-slate/60">{children}</View>
        <FieldError>{state.failure}</FieldError>
        <Button kind="gradient" label={action} isBusy={state.isSubmitting} onPress={state.submit} />
        <View>
          {links.map((link) => (
            <Button key={link.label} kind="plain" {...link} />
          ))}
        </View>
      </View>
    </FormScroll>
  </Page>
);

export default AccountFormPage;
