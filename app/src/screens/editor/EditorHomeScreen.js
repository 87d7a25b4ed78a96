import { countOf, dotted } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import Pending from "../../components/editor/Pending";
import RecordRow from "../../components/editor/RecordRow";
import Thumbnail from "../../components/editor/Thumbnail";
import Page from "../../components/page/Page";
import PageTitle from "../../components/page/PageTitle";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/states/EmptyState";
import List from "../../components/lists/List";
import MenuRow from "../../components/lists/MenuRow";
import Pill from "../../components/ui/Pill";
import SectionHeading from "../../components/lists/SectionHeading";
import { useEditorDevelopments } from "../../hooks/editor/useEditorData";
import useNewRequestCount from "../../hooks/editor/useNewRequestCount";
import { developmentPill } from "../../services/editor/labels";

const EditorHomeScreen = ({ navigation }) => {
  const query = useEditorDevelopments();
  const newCount = useNewRequestCount();
  const add = { label: "Add a development", onPress: () => navigation.navigate("NewDevelopment") };

  const header = (
    <>
      <PageTitle title="Editor">
        {query.data?.length > 0 && <Button isSmall {...add} label="Add" aria-label={add.label} />}
      </PageTitle>
      <View className="px-4">
        <MenuRow
          icon="mail-outline"
          label="Viewing requests"
          onPress={() => navigation.navigate("Inbox")}
        >
          {newCount > 0 && <Pill label={`${newCount} new`} tone="pine" />}
        </MenuRow>
      </View>
      <SectionHeading>Your developments</SectionHeading>
    </>
  );

  const empty = query.data ? (
    <EmptyState
      icon="business-outline"
      title="No developments yet"
      message="A new one stays a draft until you publish it."
      action={add}
    />
  ) : (
    <Pending query={query} what="your developments" />
  );

  return (
    <Page>
      <List
        data={query.data ?? []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <RecordRow
            title={item.name}
            detail={dotted(item.town, countOf(item.plotCount, "plot"))}
            picture={<Thumbnail url={item.heroMediaUrl} />}
            pill={<Pill {...developmentPill(item)} />}
            onPress={() => navigation.navigate("EditorDevelopment", { developmentId: item.id })}
          />
        )}
      />
    </Page>
  );
};

export default EditorHomeScreen;
