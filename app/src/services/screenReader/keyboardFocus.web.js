/** Does nothing to an element that is hidden or gone. */
export const moveFocusTo = (element) => {
  element?.focus({ preventScroll: true });
};

const indexOf = (row) => Number(row.dataset.row);

// Only the others move, because an element that is moved loses the focus.
const sortRowsAround = ({ key, currentTarget: current }) => {
  if (key !== "Tab") return;
  const rows = [...current.parentNode.children].sort((a, b) => indexOf(a) - indexOf(b));
  const place = rows.indexOf(current);
  current.before(...rows.slice(0, place));
  current.after(...rows.slice(place + 1));
};

/** Recycled rows stand in the document out of order, and Tab would follow that order. */
export const rowFocusProps = (index) => ({ dataSet: { row: index }, onKeyDown: sortRowsAround });
