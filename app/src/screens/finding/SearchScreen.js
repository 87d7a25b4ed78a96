import { countOf } from "@new-homes/domain/formats/words";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import Page from "../../components/page/Page";
import PageTitle from "../../components/page/PageTitle";
import FilterBar from "../../components/search/FilterBar";
import SearchResults from "../../components/search/SearchResults";
import Button from "../../components/ui/Button";
import Text from "../../components/ui/Text";
import usePlotSearch from "../../hooks/search/usePlotSearch";
import SearchFiltersModal from "../../modals/SearchFiltersModal";
import { announceOnIos } from "../../services/screenReader/announceOnIos";

/** Apart from the screen, whose list would otherwise be drawn again as a plot opens over it. */
const WhileFocused = ({ children }) => useIsFocused() && children;

const SearchScreen = () => {
  const search = usePlotSearch();
  const { plots, matches, countFor, filters, setFilters } = search;
  const [isChoosing, setChoosing] = useState(false);
  const removeFilter = (left) => {
    setFilters(left);
    announceOnIos(countOf(countFor(left), "plot"));
  };

  return (
    <Page>
      <PageTitle title="Search">
        {plots.length > 0 && (
          <Button
            label="Filters"
            icon="options-outline"
            kind="secondary"
            isSmall
            onPress={() => setChoosing(true)}
          />
        )}
      </PageTitle>
      <FilterBar filters={filters} onChange={removeFilter} />
      {matches.length > 0 && (
        <Text variant="note" aria-live="polite" className="px-4 py-1.5">
          {countOf(matches.length, "plot")}
          {matches.length > 1 && " · available first, lowest price first"}
        </Text>
      )}
      <SearchResults search={search} />
      {isChoosing && (
        <WhileFocused>
          <SearchFiltersModal
            search={search}
            onDone={(chosen) => {
              setFilters(chosen);
              setChoosing(false);
            }}
          />
        </WhileFocused>
      )}
    </Page>
  );
};

export default SearchScreen;
