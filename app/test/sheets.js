import { act, screen } from "@testing-library/react-native";

const named = (name) => (node) => (node.type.displayName ?? node.type.name) === name;

const frontSheet = () =>
  screen.UNSAFE_root.findAll(named("BottomSheetHostingContainerComponent")).at(-1);

const layOut = (part, height) =>
  frontSheet()
    .find(named(part))
    .find(({ props }) => props.onLayout)
    .props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

/** A bottom sheet cannot move until it has been measured. This measures the one in front. */
export const layOutSheet = () =>
  act(async () => {
    layOut("BottomSheetHostingContainerComponent", 844);
    layOut("BottomSheetHandleContainerComponent", 25);
  });

/** Whether the sheet in front lets its content scroll. It shows its scroll bar exactly then. */
export const canSheetScroll = () =>
  frontSheet().find(({ type, props }) => type === "RCTScrollView" && props.jestAnimatedProps).props
    .jestAnimatedProps.value.showsVerticalScrollIndicator;
