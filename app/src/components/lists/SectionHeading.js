import Text from "../ui/Text";

const SectionHeading = ({ children }) => (
  <Text variant="label" tone="slate" level={2} className="pb-2 pt-6 text-center">
    {children}
  </Text>
);

export default SectionHeading;
