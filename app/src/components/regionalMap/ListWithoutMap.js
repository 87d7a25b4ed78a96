import useNearMe from "../../hooks/map/useNearMe";
import Page from "../page/Page";
import PageTitle from "../page/PageTitle";
import DevelopmentList from "../developmentList/DevelopmentList";
import NearMeButton from "./NearMeButton";

/** The first screen of a phone build that has no Maps key. */
const ListWithoutMap = (list) => {
  const nearMe = useNearMe({ instead: "the newest first" });
  return (
    <Page>
      <PageTitle title="New homes">
        <NearMeButton nearMe={nearMe} />
      </PageTitle>
      <DevelopmentList {...list} centre={nearMe.position} nearMe={nearMe} hasPullToRefresh />
    </Page>
  );
};

export default ListWithoutMap;
