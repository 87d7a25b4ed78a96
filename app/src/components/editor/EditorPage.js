import { View } from "react-native";
import useScreenTitle from "../../hooks/useScreenTitle";
import Page from "../page/Page";
import TopBar from "../page/TopBar";
import Button from "../ui/Button";
import Text from "../ui/Text";

/** Any screen above the Editor's first. Its `action`, a Button's props, stays clear of the keyboard. */
const EditorPage = ({ title, subtitle, action, children }) => {
  useScreenTitle(title);
  return (
    <Page>
      <TopBar title={title}>{action && <Button isSmall {...action} />}</TopBar>
      {subtitle && (
        // Tucked under the title, between the bar's buttons.
        <View
          className={`-mt-5 pb-2 pl-[66px] ${action ? "pr-[88px]" : "pr-[66px]"}`}
          pointerEvents="none"
        >
          <Text variant="caption" tone="slate" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        </View>
      )}
      {children}
    </Page>
  );
};

export default EditorPage;
