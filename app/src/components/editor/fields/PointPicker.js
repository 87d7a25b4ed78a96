import { useState } from "react";
import { Keyboard } from "react-native";
import useSession from "../../../hooks/account/useSession";
import BottomBar from "../../page/BottomBar";
import Page from "../../page/Page";
import TopBar from "../../page/TopBar";
import Button from "../../ui/Button";
import SystemModal from "../../sheets/SystemModal";
import Text from "../../ui/Text";

/**
 * A button that opens a map or plan, which needs the whole screen: inside the form, dragging it
 * would fight the scroll.
 */
const PointPicker = ({ label, icon, title, hint, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  // A modal is not hidden with the form that opened it.
  if (!useSession().isEditor && isOpen) close();
  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <Button isSmall kind="secondary" icon={icon} label={label} onPress={open} />
      {isOpen && (
        <SystemModal isOpaque label={title} onClose={close}>
          <Page isWide hasBanner={false}>
            <TopBar title={title} onBack={close} />
            {children}
            <BottomBar>
              <Text variant="note" className="text-center">
                {hint}
              </Text>
              <Button label="Done" onPress={close} />
            </BottomBar>
          </Page>
        </SystemModal>
      )}
    </>
  );
};

export default PointPicker;
