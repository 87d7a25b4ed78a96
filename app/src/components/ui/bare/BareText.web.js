import "./bare.css";

const BareText = ({ className, ...props }) => (
  <span dir="auto" className={`bare-text ${className}`} {...props} />
);

export default BareText;
