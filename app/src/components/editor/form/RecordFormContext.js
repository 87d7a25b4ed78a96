import { createContext } from "react";

/** What `useRecordForm` returns, for the fields inside a FormPage. */
const RecordFormContext = createContext(null);

export default RecordFormContext;
