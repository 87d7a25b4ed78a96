import { useWindowDimensions, View } from "react-native";
import useSession from "../../hooks/account/useSession";
import useScreenTitle from "../../hooks/useScreenTitle";
import Page from "../page/Page";
import TopBar from "../page/TopBar";
import Notice from "../states/Notice";
import Button from "../ui/Button";
import Text from "../ui/Text";

/** Tucked under the title, between the bar's buttons. Large text leaves less room to tuck into. */
const Subtitle = ({ text, isBesideAction }) => {
  const tuck = useWindowDimensions().fontScale > 1.2 ? "-mt-2" : "-mt-5";
  const right = isBesideAction ? "pr-[88px]" : "pr-[66px]";
  return (
    <View className={`pb-2 pl-[66px] ${right} ${tuck}`} pointerEvents="none">
      <Text variant="note" numberOfLines={1} className="text-center">
        {text}
      </Text>
    </View>
  );
};

/** Any screen above the Editor's first. Its `action`, a Button's props, stays clear of the keyboard. */
const EditorPage = ({ title, subtitle, action, problem, children }) => {
  // The browser shows this even while the page is hidden, and it may name a draft.
  useScreenTitle(useSession().isEditor ? title : "Editor");
  return (
    <Page>
      <TopBar title={title}>{action && <Button isSmall {...action} />}</TopBar>
      {subtitle && <Subtitle text={subtitle} isBesideAction={Boolean(action)} />}
      {problem && (
        <View className="px-4 pb-2">
          <Notice icon="alert-circle-outline" message={problem} />
        </View>
      )}
      {children}
    </Page>
  );
};

export default EditorPage;
