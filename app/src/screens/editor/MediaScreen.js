import RecordListPage from "../../components/editor/RecordListPage";
import RecordRow from "../../components/editor/RecordRow";
import Thumbnail from "../../components/editor/Thumbnail";
import withDevelopment, { NEW } from "../../components/editor/withDevelopment";
import RoundButton from "../../components/ui/RoundButton";
import useMediaOrder from "../../hooks/editor/useMediaOrder";
import { MEDIA_LABELS } from "../../services/editor/labels";

const STEPS = { up: -1, down: 1 };

const MediaScreen = ({ development, navigation }) => {
  const { media, move, isBusy } = useMediaOrder(development);
  const open = (recordId) =>
    navigation.navigate("MediaForm", { developmentId: development.id, recordId });
  return (
    <RecordListPage
      title="Pictures and tours"
      development={development}
      records={media}
      add={{ label: "Add a picture or tour", onPress: () => open(NEW) }}
      empty={{
        icon: "images-outline",
        title: "Nothing here yet",
        message: "Add pictures, 360° panoramas, videos and tour pages.",
      }}
      renderRow={({ id, kind, title, url }, index) => (
        <RecordRow
          title={title}
          detail={MEDIA_LABELS[kind]}
          picture={<Thumbnail url={url} icon={kind === "tour_web" ? "globe-outline" : undefined} />}
          onPress={() => open(id)}
        >
          {Object.entries(STEPS).map(([direction, step]) => (
            <RoundButton
              key={direction}
              isFlat
              icon={`arrow-${direction}`}
              label={`Move ${title} ${direction}`}
              tone={media[index + step] ? "ink" : "hairline"}
              disabled={isBusy || !media[index + step]}
              onPress={() => move(index, step)}
            />
          ))}
        </RecordRow>
      )}
    />
  );
};

export default withDevelopment(MediaScreen);
