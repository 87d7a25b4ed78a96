import { use } from "react";
import PreviewContext from "../../contexts/PreviewContext";
import Text from "../ui/Text";

/**
 * For a part that saves, shares or asks the server about a listing, none of which a draft allows.
 * An editor's preview leaves it out, and shows `note` in its place if there is one.
 */
const outsidePreview = (Part, note) => {
  const OutsidePreview = (props) => {
    if (!use(PreviewContext)) return <Part {...props} />;
    return (
      note && (
        <Text tone="slate" className="p-6 text-center">
          {note}
        </Text>
      )
    );
  };
  return OutsidePreview;
};

export default outsidePreview;
