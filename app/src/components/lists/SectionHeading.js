import Text from "../ui/Text";

const SectionHeading = ({ children }) => (
  <Text
    variant="label"
    tone="slate"
    role="heading"
    aria-level={2}
    className="pb-2 pt-6 text-center"
  >
    {children}
  </Text>
);

export default SectionHeading;
