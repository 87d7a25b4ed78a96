import Page from "../components/page/Page";
import EmptyState from "../components/states/EmptyState";
import useSession from "../hooks/account/useSession";
import { EditorNavigator } from "../navigation/lazyScreens";

/** Anyone may follow a link to the Editor, but only an editor downloads it. */
const EditorTabScreen = ({ navigation }) => {
  const { user, isEditor } = useSession();
  if (isEditor) return <EditorNavigator key={user.id} />;
  const way = user
    ? {
        message: `${user.email} is not an editor’s account. Sign out to use another.`,
        action: { label: "Go to Account", onPress: () => navigation.navigate("Account") },
      }
    : {
        message: "Sign in with your staff account to manage developments, plots and offers.",
        action: { label: "Sign in", onPress: () => navigation.navigate("SignIn") },
      };
  return (
    <Page hasBanner={false}>
      <EmptyState icon="create-outline" title="For sales editors" {...way} />
    </Page>
  );
};

export default EditorTabScreen;
