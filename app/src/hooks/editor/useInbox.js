import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { refreshEditorData } from "../../services/editor/editorCache";
import { deleteRequest, inboxQuery, markRequest } from "../../services/editor/inbox";
import { deleteQuestion } from "../../services/editor/questions";
import useAction from "./useAction";
import { useWhileInFront } from "./useEditorQuery";
import useNewRequestCount from "./useNewRequestCount";

export const useInbox = (state) => {
  const query = useInfiniteQuery({ ...inboxQuery(state), ...useWhileInFront() });
  const [isRefreshing, setIsRefreshing] = useState(false);

  // The count is asked for more often than the list, which must not lag behind it.
  const newCount = useNewRequestCount();
  useEffect(() => void refreshEditorData("inbox"), [newCount]);

  return {
    query,
    newCount,
    requests: query.data?.pages.flatMap((page) => page.requests),
    loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
    isRefreshing,
    refresh: async () => {
      setIsRefreshing(true);
      await refreshEditorData();
      setIsRefreshing(false);
    },
  };
};

export const useRequestActions = ({ id, name }) => {
  const { run, isBusy } = useAction();
  const question = deleteQuestion(`the request from ${name}`, "Their name and number go with it.");
  return {
    isBusy,
    mark: (state) => run(() => markRequest(id, state)),
    remove: () => run(() => deleteRequest(id), { question, done: "Deleted" }),
  };
};
