import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Page from "../../components/page/Page";
import TopBar from "../../components/page/TopBar";
import Text from "../../components/ui/Text";
import { privacyNotice } from "../../constants/privacyNotice";
import useAbout from "../../hooks/useAbout";

const PrivacyScreen = () => {
  const { supportContact } = useAbout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page hasBanner={false}>
      <TopBar title="Privacy notice" />
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
        {privacyNotice(supportContact).map(({ heading, paragraphs }) => (
          <View key={heading} className="gap-2 px-4 pb-2 pt-4">
            <Text level={2}>{heading}</Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Page>
  );
};

export default PrivacyScreen;
