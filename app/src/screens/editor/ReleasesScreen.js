import { fromPriceLabel, summarisePlots } from "@new-homes/domain/catalogue/developments";
import RecordListPage from "../../components/editor/RecordListPage";
import RecordRow from "../../components/editor/RecordRow";
import withDevelopment, { NEW } from "../../components/editor/withDevelopment";
import Pill from "../../components/ui/Pill";
import useNow from "../../hooks/useNow";
import {
  inReleaseOrder,
  RELEASE_PILLS,
  releasedPlots,
  releaseTitle,
  releaseWarning,
} from "../../services/editor/releases";

const pricesOf = (plots) =>
  fromPriceLabel(summarisePlots(plots.map((plot) => ({ ...plot, status: "available" }))));

const ReleasesScreen = ({ development, navigation }) => {
  const now = useNow();
  const open = (recordId) =>
    navigation.navigate("ReleaseForm", { developmentId: development.id, recordId });
  return (
    <RecordListPage
      title="Timed phases"
      development={development}
      records={inReleaseOrder(development.releases)}
      add={{ label: "Release plots", onPress: () => open(NEW) }}
      empty={{
        icon: "time-outline",
        title: "No releases yet",
        message: "Put coming-soon plots on sale together, now or at a set time.",
      }}
      renderRow={(release) => (
        <RecordRow
          title={releaseTitle(release, now)}
          detail={
            releaseWarning(release, development) || pricesOf(releasedPlots(release, development))
          }
          pill={<Pill {...RELEASE_PILLS[release.state]} />}
          onPress={() => open(release.id)}
        />
      )}
    />
  );
};

export default withDevelopment(ReleasesScreen);
