import { Modal } from "react-native";
import KeyboardRoom from "./KeyboardRoom";
import TapShield from "./TapShield";

/** Dims the page under a dialog or a sheet. `label` names it for a screen reader. */
const Overlay = ({ label, onClose, serial, children }) => (
    <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onClose}
    >
        <KeyboardRoom isOverlay className="flex-1 bg-page/80">
            {children}
            <TapShield key={`shield-${serial}`} />
        </KeyboardRoom>
    </Modal>
);

export default Overlay;
