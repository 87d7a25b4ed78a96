import { bedroomsTag } from "@new-homes/domain/homes/bedrooms";
import { formatSquareMetres } from "@new-homes/domain/formats/units";
import { countOf, dotted } from "@new-homes/domain/formats/words";
import RecordListPage from "../../components/editor/RecordListPage";
import RecordRow from "../../components/editor/RecordRow";
import Thumbnail from "../../components/editor/Thumbnail";
import withDevelopment, { NEW } from "../../components/editor/withDevelopment";

const HouseTypesScreen = ({ development, navigation }) => {
  const open = (recordId) =>
    navigation.navigate("HouseTypeForm", { developmentId: development.id, recordId });
  return (
    <RecordListPage
      title="House types"
      development={development}
      records={development.houseTypes}
      add={{ label: "Add a house type", onPress: () => open(NEW) }}
      empty={{
        icon: "home-outline",
        title: "No house types yet",
        message: "A house type holds the floor plans and rooms that its plots share.",
      }}
      renderRow={({ id, name, bedrooms, areaM2, imageUrl, floorPlans }) => (
        <RecordRow
          title={name}
          detail={dotted(
            bedroomsTag(bedrooms),
            formatSquareMetres(areaM2),
            countOf(floorPlans.length, "floor"),
          )}
          picture={<Thumbnail url={imageUrl} />}
          onPress={() => open(id)}
        />
      )}
    />
  );
};

export default withDevelopment(HouseTypesScreen);
