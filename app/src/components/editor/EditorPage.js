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
        <Text variant="caption" tone="slate" numberOfLines={1} className="px-4 pb-2 text-center">
          {subtitle}
        </Text>
      )}
      {children}
    </Page>
  );
};

export default EditorPage;
