/** Goes around a bottom sheet. Only its browser twin has work to do. */
const SheetFrame = ({ children }) => children;

export default SheetFrame;
