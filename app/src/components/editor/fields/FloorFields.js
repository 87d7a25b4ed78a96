import { use } from "react";
import { get, useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";
import { toInputs } from "../../../services/editor/fields/fieldKinds";
import { floorFields, roomFields } from "../../../services/editor/fields/recordFields";
import { FieldError } from "../../form/Field";
import Button from "../../ui/Button";
import RoundButton from "../../ui/RoundButton";
import Text from "../../ui/Text";
import FieldRow from "../form/FieldRow";
import RecordField from "../form/RecordField";
import RecordFormContext from "../form/RecordFormContext";

const USUAL_FLOORS = ["Ground floor", "First floor", "Second floor", "Third floor"];

/** A list in the form. `renderItem(field, path)` lays out one item: `field(key)` is its control. */
const Repeated = ({ name, noun, fields, className, defaultsAt, renderItem }) => {
  const { control } = use(RecordFormContext).form;
  const { fields: items, append, remove } = useFieldArray({ control, name });
  const error = get(useFormState({ control, name }).errors, name);
  return (
    <>
      {items.map(({ id }, index) => {
        const title = `${noun} ${index + 1}`;
        const path = `${name}.${index}`;
        const field = (key) => <RecordField name={`${path}.${key}`} field={fields[key]} />;
        return (
          <View key={id} role="group" aria-label={title} className={`gap-3 ${className}`}>
            <View className="-mb-2 flex-row items-center justify-between">
              <Text variant="strong">{title}</Text>
              <RoundButton
                isFlat
                icon="trash-outline"
                tone="slate"
                label={`Remove ${title.toLowerCase()}`}
                onPress={() => remove(index)}
              />
            </View>
            {renderItem(field, path)}
          </View>
        );
      })}
      <FieldError>{(error?.root ?? error)?.message}</FieldError>
      <Button
        isSmall
        kind="secondary"
        icon="add"
        label={`Add a ${noun.toLowerCase()}`}
        onPress={() => append(toInputs(fields, defaultsAt?.(items.length)))}
      />
    </>
  );
};

const renderRoom = (field) => (
  <>
    {field("name")}
    <FieldRow>
      {field("lengthM")}
      {field("widthM")}
    </FieldRow>
  </>
);

const renderFloor = (field, path) => (
  <>
    {field("floorLabel")}
    {field("imageUrl")}
    <Repeated
      name={`${path}.rooms`}
      noun="Room"
      fields={roomFields}
      className="border-t border-hairline pt-1"
      renderItem={renderRoom}
    />
  </>
);

const FloorFields = () => (
  <Repeated
    name="floorPlans"
    noun="Floor"
    fields={floorFields}
    className="rounded-picture border border-hairline px-4 pb-4 pt-1"
    defaultsAt={(index) => ({ floorLabel: USUAL_FLOORS[index] })}
    renderItem={renderFloor}
  />
);

export default FloorFields;
