import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { useWindowDimensions } from "react-native";
import List from "../lists/List";
import FavouriteCard from "./FavouriteCard";
import WithdrawnCard from "./WithdrawnCard";

const TWO_COLUMNS_FROM = 680;

const keyOf = ({ favourite }) => favourite.plotId;
const typeOf = ({ plot }) => (plot ? "listed" : "withdrawn");

const renderCard = ({ item: { favourite, plot, place, change } }) =>
  plot ? (
    <FavouriteCard plot={plot} place={place} change={change} />
  ) : (
    <WithdrawnCard plotId={favourite.plotId} />
  );

const FavouritesList = ({ savedPlots, ...listProps }) => {
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <List
      ref={list}
      testID="favourites"
      data={savedPlots}
      renderItem={renderCard}
      keyExtractor={keyOf}
      getItemType={typeOf}
      numColumns={useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1}
      contentContainerStyle={{ paddingHorizontal: 8 }}
      {...listProps}
    />
  );
};

export default FavouritesList;
