import { useSelector } from "react-redux";
import { selectUser } from "../../redux/slices/sessionSlice";

/** Who is signed in: `user` is `{id, email, role}`, or null for a guest. */
const useSession = () => {
  const user = useSelector(selectUser);
  return { user, isEditor: user?.role === "editor" };
};

export default useSession;
