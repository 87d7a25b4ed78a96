import { fromPriceLabel, isVisibleToBuyers } from "@new-homes/domain/catalogue/developments";
import { formatUkPhone } from "@new-homes/domain/formats/ukPhone";
import { countOf, dotted } from "@new-homes/domain/formats/words";
import { ScrollView, View } from "react-native";
import EditorPage from "../../components/editor/EditorPage";
import ReleasePanel from "../../components/editor/ReleasePanel";
import Thumbnail from "../../components/editor/Thumbnail";
import withDevelopment from "../../components/editor/withDevelopment";
import MenuRow from "../../components/lists/MenuRow";
import Pill from "../../components/ui/Pill";
import SectionHeading from "../../components/lists/SectionHeading";
import Text from "../../components/ui/Text";
import useNow from "../../hooks/useNow";
import { developmentPill } from "../../services/editor/labels";
import { releasesSummary } from "../../services/editor/releases";

const SCREENS = {
  plots: "Plots",
  priceList: "PriceList",
  releases: "Releases",
  offers: "Offers",
  details: "DetailsForm",
  salesSuite: "SalesSuiteForm",
  houseTypes: "HouseTypes",
  media: "Media",
  releaseTime: "ReleaseTimeForm",
};

const EditorDevelopmentScreen = ({ development, navigation }) => {
  const { id: developmentId, plots, offers, houseTypes, media, salesSuite } = development;
  const open = (section) => navigation.navigate(SCREENS[section], { developmentId });
  const row = (section, icon, label, detail) => (
    <MenuRow icon={`${icon}-outline`} label={label} detail={detail} onPress={() => open(section)} />
  );
  const onSale = dotted(countOf(plots.length, "plot"), `${development.availableCount} available`);

  return (
    <EditorPage title={development.name}>
      <ScrollView contentContainerClassName="px-4 pb-6 pt-2">
        <View className="flex-row items-center gap-3">
          <Thumbnail url={development.heroMediaUrl} />
          <View className="flex-1 items-start gap-1.5">
            <Pill {...developmentPill(development)} />
            <Text tone="slate">{dotted(development.town, fromPriceLabel(development))}</Text>
          </View>
        </View>
        <SectionHeading>Sales</SectionHeading>
        {row("plots", "grid", "Plots", onSale)}
        {row("priceList", "document-text", "Price list", "Update many plots from a spreadsheet")}
        <MenuRow
          icon="time-outline"
          label="Timed phases"
          {...releasesSummary(development, useNow())}
          onPress={() => open("releases")}
        />
        {row("offers", "pricetag", "Offers", countOf(offers.length, "offer"))}
        <SectionHeading>Listing</SectionHeading>
        {row("details", "create", "Details", "Name, position, hero, site plan and facts")}
        {row("salesSuite", "call", "Sales suite", salesSuite && formatUkPhone(salesSuite.phone))}
        {row("houseTypes", "home", "House types", countOf(houseTypes.length, "house type"))}
        {row("media", "images", "Pictures and tours", countOf(media.length, "item"))}
        <MenuRow
          icon="eye-outline"
          label="See it as buyers do"
          onPress={() =>
            navigation.navigate(isVisibleToBuyers(development) ? "Development" : "Preview", {
              developmentId,
            })
          }
        />
        <ReleasePanel development={development} onOpen={open} />
      </ScrollView>
    </EditorPage>
  );
};

export default withDevelopment(EditorDevelopmentScreen);
