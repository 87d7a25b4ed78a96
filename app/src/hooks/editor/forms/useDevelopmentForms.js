import { developmentSchema, salesSuiteSchema } from "@new-homes/domain/schemas/catalogue";
import { useNavigation } from "@react-navigation/native";
import {
  changeDevelopment,
  createDevelopment,
  saveSalesSuite,
} from "../../../services/editor/developments";
import { developmentFields, salesSuiteFields } from "../../../services/editor/fields/recordFields";
import useRecordForm from "./useRecordForm";

/** With no `development` it starts a draft, and then opens it. */
export const useDetailsForm = (development) => {
  const navigation = useNavigation();
  const saving = development
    ? { save: (body) => changeDevelopment(development.id, body) }
    : {
        save: createDevelopment,
        done: "Saved as a draft",
        onSaved: ({ id }) => navigation.replace("EditorDevelopment", { developmentId: id }),
      };
  return useRecordForm({
    fields: developmentFields,
    schema: developmentSchema,
    record: development,
    ...saving,
  });
};

export const useSalesSuiteForm = ({ id, salesSuite }) =>
  useRecordForm({
    fields: salesSuiteFields,
    schema: salesSuiteSchema,
    record: salesSuite,
    sendsWhole: true,
    save: (body) => saveSalesSuite(id, body),
  });
