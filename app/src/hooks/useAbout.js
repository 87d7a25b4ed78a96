import { useQuery } from "@tanstack/react-query";
import client from "../services/api/client";

const UNKNOWN = {
  isSample: false,
  canResetByEmail: null,
  canAlertByEmail: false,
  printsMail: false,
  supportContact: null,
};

const aboutQuery = {
  queryKey: ["about"],
  queryFn: async () => (await client.get("/about", { signedInAs: null })).data,
  staleTime: 60 * 60 * 1000,
  meta: { persist: true },
};

/** What the server says of itself. */
const useAbout = () => useQuery(aboutQuery).data ?? UNKNOWN;

export default useAbout;
