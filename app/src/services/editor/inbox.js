import client from "../api/client";
import { changeHeld, editorKey, refreshEditorData } from "./editorCache";

const INBOX = "/editor/viewing-requests";
const PAGE_SIZE = 30;

/** Pages of requests, newest first: all of them, or those in one `state`. */
export const inboxQuery = (state) => ({
  queryKey: editorKey("inbox", state),
  queryFn: async ({ pageParam: before, signal }) => {
    const params = { state, before, limit: PAGE_SIZE };
    const { data, headers } = await client.get(INBOX, { params, signal });
    return { requests: data, next: headers["x-next-cursor"] };
  },
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const newCountQuery = (userId) => ({
  queryKey: editorKey("newCount", userId),
  queryFn: async ({ signal }) => (await client.get(`${INBOX}/count`, { signal })).data.newCount,
});

const changeRequests = (change) => {
  changeHeld(editorKey("inbox"), (held) => ({
    ...held,
    pages: held.pages.map((page) => ({ ...page, requests: change(page.requests) })),
  }));
  refreshEditorData();
};

export const markRequest = async (id, state) => {
  const { data: saved } = await client.patch(`${INBOX}/${id}`, { state });
  changeRequests((requests) => requests.map((request) => (request.id === id ? saved : request)));
};

export const deleteRequest = async (id) => {
  await client.delete(`${INBOX}/${id}`);
  changeRequests((requests) => requests.filter((request) => request.id !== id));
};
