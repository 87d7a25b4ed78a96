import { PRICE_LIST_FACTS, wordFact } from "@new-homes/domain/catalogue/listingFacts";
import { PLOT_STATUS_LABELS } from "@new-homes/domain/plots/plotStatus";
import { countOf, dotted } from "@new-homes/domain/formats/words";
import { View } from "react-native";
import { editorPriceLabel } from "../../services/editor/labels";
import List from "../lists/List";
import SectionHeading from "../lists/SectionHeading";
import Text from "../ui/Text";

const COLUMNS = [
  { word: editorPriceLabel },
  { word: ({ status }) => PLOT_STATUS_LABELS[status] },
  ...Object.entries(PRICE_LIST_FACTS).map(([field, fact]) => ({
    word: (plot) => (plot[field] == null ? null : wordFact(fact, plot[field])),
    // Text speaks for itself, but a letter or a figure does not.
    prefix: fact.kind === "text" ? "" : `${fact.label}: `,
    whenEmpty: fact.column.whenEmpty,
  })),
];

const describeChange = ({ before, after }) => {
  if (!before) {
    const given = COLUMNS.filter(({ word }) => word(after));
    return dotted("New plot", ...given.map(({ word, prefix = "" }) => prefix + word(after)));
  }
  return COLUMNS.filter(({ word }) => word(before) !== word(after))
    .map(
      ({ word, prefix = "", whenEmpty = "Not stated" }) =>
        `${prefix}${word(before) ?? whenEmpty} → ${word(after)}`,
    )
    .join("\n");
};

const section = (heading, rows) => (rows.length > 0 ? [{ heading }, ...rows] : []);

const problems = (found, tone) =>
  found.map(({ row, plotNumber, message }) => ({
    title: dotted(`Row ${row}`, plotNumber && `Plot ${plotNumber}`),
    text: message,
    tone,
  }));

const toRows = ({ errors, warnings, changes }) => [
  ...section(`${countOf(errors.length, "error")} to correct`, problems(errors, "danger")),
  ...section(`${countOf(warnings.length, "warning")} to check`, problems(warnings, "reserved")),
  ...section(
    countOf(changes.length, "change"),
    changes.map((change) => ({
      title: dotted(`Plot ${change.plotNumber}`, change.houseTypeName),
      text: describeChange(change),
      note:
        change.inRelease &&
        change.before.priceGbp !== change.after.priceGbp &&
        "The price goes to its waiting release. Buyers see it then.",
    })),
  ),
];

const Row = ({ heading, title, text, note, tone }) =>
  heading ? (
    <SectionHeading>{heading}</SectionHeading>
  ) : (
    <View accessible className="mx-4 gap-0.5 border-b border-hairline py-3">
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      <Text>{text}</Text>
      {note && (
        <Text variant="caption" tone="soon">
          {note}
        </Text>
      )}
    </View>
  );

/** Errors, then warnings, then every change. `header` scrolls with them. */
const PriceListPreview = ({ preview, header }) => (
  <List
    data={preview ? toRows(preview) : []}
    getItemType={({ heading }) => (heading ? "heading" : "row")}
    renderItem={({ item }) => <Row {...item} />}
    ListHeaderComponent={header}
  />
);

export default PriceListPreview;
