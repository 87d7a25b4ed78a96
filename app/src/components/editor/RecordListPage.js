import EmptyState from "../states/EmptyState";
import List from "../lists/List";
import EditorPage from "./EditorPage";

/** One of a development's lists. `add` is `{label, onPress}`, and `empty` is for EmptyState. */
const RecordListPage = ({ title, development, records, renderRow, add, empty, children }) => (
  <EditorPage
    title={title}
    subtitle={development.name}
    action={records.length > 0 && { ...add, label: "Add", "aria-label": add.label }}
  >
    {children}
    <List
      data={records}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => renderRow(item, index)}
      ListEmptyComponent={<EmptyState action={add} {...empty} />}
    />
  </EditorPage>
);

export default RecordListPage;
