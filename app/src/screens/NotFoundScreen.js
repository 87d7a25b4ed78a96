import { readLink } from "@new-homes/domain/links";
import { useLinkBuilder } from "@react-navigation/native";
import { useEffect } from "react";
import Page from "../components/page/Page";
import TopBar from "../components/page/TopBar";
import PlotSkeleton from "../components/plot/PlotSkeleton";
import EmptyState from "../components/states/EmptyState";
import LoadFailed from "../components/states/LoadFailed";
import useMendedLink from "../hooks/catalogue/useMendedLink";

const UNKNOWN = {
  icon: "compass-outline",
  title: "We can’t find that page",
  message: "The link may be incomplete or out of date.",
};

const DAMAGED = {
  icon: "unlink-outline",
  title: "This link is damaged",
  message: "Part of it is missing or wrong. Ask for it again, or find the home on the map.",
};

/** Where a link lands that names no screen, or only the start of a plot's or development's id. */
const NotFoundScreen = ({ navigation, route }) => {
  const { cutShort } = readLink(route.path ?? "");
  const { link, isLoading, error, retry } = useMendedLink(cutShort);
  const { buildAction } = useLinkBuilder();

  useEffect(() => {
    if (!link) return;
    const { name, params } = buildAction(link).payload;
    navigation.replace(name, params);
  }, [link, buildAction, navigation]);

  const renderBody = () => {
    if (link || isLoading) return <PlotSkeleton />;
    if (error) return <LoadFailed what="this page" onRetry={retry} />;
    const toMap = () => navigation.popTo("Tabs", { screen: "Map" });
    return (
      <EmptyState
        {...(cutShort ? DAMAGED : UNKNOWN)}
        action={{ label: "Explore the map", onPress: toMap }}
      />
    );
  };

  return (
    <Page hasBanner={false}>
      <TopBar />
      {renderBody()}
    </Page>
  );
};

export default NotFoundScreen;
