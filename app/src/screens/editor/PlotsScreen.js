import { plotNumberKey, plotTitle } from "@new-homes/domain/plots/plots";
import { dotted } from "@new-homes/domain/formats/words";
import { useState } from "react";
import RecordListPage from "../../components/editor/RecordListPage";
import RecordRow from "../../components/editor/RecordRow";
import withDevelopment, { NEW } from "../../components/editor/withDevelopment";
import TextField from "../../components/form/TextField";
import StatusPill from "../../components/plot/StatusPill";
import { editorPriceLabel } from "../../services/editor/labels";
import { atReleasePrice } from "../../services/editor/releases";
import { hasHotspot } from "@new-homes/domain/plots/hotspots";

const SEARCH_FROM = 12;

const PlotsScreen = ({ development, navigation }) => {
  const { id: developmentId, plots, houseTypes, sitePlanImageUrl } = development;
  const [sought, setSought] = useState("");
  const found = plots.filter((plot) =>
    plotNumberKey(plot.plotNumber).includes(plotNumberKey(sought)),
  );
  const open = (screen, recordId) => navigation.navigate(screen, { developmentId, recordId });

  const describeEmpty = () => {
    if (sought) {
      const action = { label: "Show all plots", onPress: () => setSought("") };
      return { title: "No plot has that number", action };
    }
    if (houseTypes.length > 0) {
      return { title: "No plots yet", message: "Add them one by one, or upload a price list." };
    }
    const action = { label: "Add a house type", onPress: () => open("HouseTypeForm", NEW) };
    return { title: "No plots yet", message: "Every plot needs a house type first.", action };
  };

  return (
    <RecordListPage
      title="Plots"
      development={development}
      records={found}
      add={{ label: "Add a plot", onPress: () => open("PlotForm", NEW) }}
      empty={{ icon: "grid-outline", ...describeEmpty() }}
      renderRow={(plot) => (
        <RecordRow
          title={plotTitle(plot)}
          detail={dotted(
            plot.releaseId
              ? `${editorPriceLabel(atReleasePrice(plot))} at release`
              : editorPriceLabel(plot),
            sitePlanImageUrl && !hasHotspot(plot) && "Not on the plan",
          )}
          pill={<StatusPill status={plot.status} />}
          onPress={() => open("PlotForm", plot.id)}
        />
      )}
    >
      {(plots.length >= SEARCH_FROM || sought !== "") && (
        <TextField
          label="Find a plot number"
          className="px-4 pb-2"
          autoComplete="off"
          autoCorrect={false}
          value={sought}
          onChangeText={setSought}
        />
      )}
    </RecordListPage>
  );
};

export default withDevelopment(PlotsScreen);
