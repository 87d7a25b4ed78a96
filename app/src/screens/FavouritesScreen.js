import { countOf } from "@new-homes/domain/formats/words";
import { RefreshControl, ScrollView, View } from "react-native";
import FavouritesList from "../components/favourites/FavouritesList";
import Page from "../components/page/Page";
import PageTitle from "../components/page/PageTitle";
import Button from "../components/ui/Button";
import EmptyState from "../components/states/EmptyState";
import LoadFailed from "../components/states/LoadFailed";
import Skeleton, { Bone } from "../components/states/Skeleton";
import Text from "../components/ui/Text";
import useSavedPlots from "../hooks/favourites/useSavedPlots";
import useAnnounceChange from "../hooks/screenReader/useAnnounceChange";
import useSession from "../hooks/account/useSession";

const Loading = () => (
  <Skeleton className="gap-6 px-4">
    {[1, 2].map((key) => (
      <View key={key} className="gap-2">
        <Bone className="h-48 rounded-[26px]" />
        <Bone className="h-5 w-52 rounded-full" />
        <Bone className="h-4 w-36 rounded-full" />
      </View>
    ))}
  </Skeleton>
);

const SignInHint = ({ onPress }) => (
  <View className="items-center px-6 pb-6">
    <Text variant="note" className="text-center">
      Sign in to have your favourites on every device.
    </Text>
    <Button label="Sign in" kind="plain" isSmall onPress={onPress} />
  </View>
);

/** The latest change, since several in one breath would be no use to a listener. */
const latestNews = (savedPlots) => {
  const [latest] = savedPlots
    .filter(({ change }) => change)
    .sort((a, b) => b.plot.version - a.plot.version);
  return latest ? `Plot ${latest.plot.plotNumber}, ${latest.change}` : "";
};

const FavouritesScreen = ({ navigation }) => {
  const { savedPlots, isLoading, error, refresh, isRefreshing } = useSavedPlots();
  const { user } = useSession();
  const hasAny = savedPlots.length > 0;
  useAnnounceChange(latestNews(savedPlots));

  return (
    <Page>
      <PageTitle title="Favourites">
        {hasAny && <Text variant="note">{countOf(savedPlots.length, "saved plot")}</Text>}
      </PageTitle>
      {hasAny ? (
        <FavouritesList
          savedPlots={savedPlots}
          refreshing={isRefreshing}
          onRefresh={refresh}
          ListFooterComponent={
            user ? null : <SignInHint onPress={() => navigation.navigate("SignIn")} />
          }
        />
      ) : (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        >
          {isLoading && <Loading />}
          {error && (
            <LoadFailed what="your favourites" onRetry={refresh} isRetrying={isRefreshing} />
          )}
          {!isLoading && !error && (
            <EmptyState
              icon="heart-outline"
              title="No favourites yet"
              message="Tap the heart on any plot to follow its price and keep its floor plans with you."
              action={{ label: "Explore the map", onPress: () => navigation.navigate("Map") }}
            />
          )}
        </ScrollView>
      )}
    </Page>
  );
};

export default FavouritesScreen;
