import { useSelector } from "react-redux";
import HeldWork from "../components/editor/HeldWork";
import Page from "../components/page/Page";
import EmptyState from "../components/states/EmptyState";
import useSession from "../hooks/account/useSession";
import { selectEditorId } from "../redux/slices/sessionSlice";

const WayIn = ({ user, hasLapsed, navigation }) => {
  const signIn = { label: "Sign in", onPress: () => navigation.navigate("SignIn") };
  if (hasLapsed) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="Sign in to carry on"
        message="You’ve been signed out. Unsaved work is kept for you until the app is closed."
        action={signIn}
      />
    );
  }
  const way = user
    ? {
        message: `${user.email} is not an editor’s account. Sign out to use another.`,
        action: { label: "Go to Account", onPress: () => navigation.navigate("Account") },
      }
    : {
        message: "Sign in with your staff account to manage developments, plots and offers.",
        action: signIn,
      };
  return <EmptyState icon="create-outline" title="For sales editors" {...way} />;
};

/** Anyone may follow a link to the Editor, but only an editor gets its `children`, or downloads them. */
const EditorTabScreen = ({ navigation, children }) => {
  const { user, isEditor } = useSession();
  const editorId = useSelector(selectEditorId);
  return (
    <>
      {editorId && (
        <HeldWork key={editorId} isShown={isEditor}>
          {children}
        </HeldWork>
      )}
      {!isEditor && (
        <Page hasBanner={false}>
          <WayIn user={user} hasLapsed={editorId !== null} navigation={navigation} />
        </Page>
      )}
    </>
  );
};

export default EditorTabScreen;
