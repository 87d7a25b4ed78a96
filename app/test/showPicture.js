import { fireEvent, screen } from "@testing-library/react-native";

/** Does what a phone would: lays the zoomable picture out at 400 × 600 and loads a 4:3 picture. */
export const showPicture = async () => {
  const loader = await screen.findByTestId("picture-loader", { includeHiddenElements: true });
  fireEvent(screen.getByTestId("zoomable-picture"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 600 } },
  });
  fireEvent(loader, "load", { nativeEvent: { source: { width: 1440, height: 1080 } } });
  return screen.findByTestId("zoomed-picture");
};

export const failPicture = async () => {
  const loader = await screen.findByTestId("picture-loader", { includeHiddenElements: true });
  fireEvent(loader, "error", { nativeEvent: { error: "Not found" } });
};
