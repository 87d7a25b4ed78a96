import { useRef } from "react";
import "./sheetFrame.css";

const DRAG_FROM = 6;

/**
 * Makes the bottom sheet inside it behave with a mouse and a keyboard. A drag does not end as a
 * click on whatever it held, and `onKeyboardFocus` can raise the sheet to show what has the focus.
 */
const SheetFrame = ({ onKeyboardFocus, children }) => {
  const pressedAt = useRef(0);
  return (
    <div
      className="sheet-frame"
      onPointerDownCapture={({ clientY }) => (pressedAt.current = clientY)}
      onClickCapture={(event) => {
        const isByPointer = event.detail > 0;
        const wasDragged = Math.abs(event.clientY - pressedAt.current) > DRAG_FROM;
        if (isByPointer && wasDragged) event.stopPropagation();
      }}
      onKeyUp={({ key }) => key === "Tab" && onKeyboardFocus()}
    >
      {children}
    </div>
  );
};

export default SheetFrame;
