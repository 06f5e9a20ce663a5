import { useId } from "react";
import { Pressable } from "react-native";
import { acceptTap } from "../../context/useTapStore";

/**
 * What every control is made of: a Pressable that ignores the second half of a double tap. One
 * that `repeats`, such as a stepper, takes taps as fast as they come.
 */
const Touchable = ({ onPress, repeats, ...props }) => {
    const id = useId();
    return (
        <Pressable
            role="button"
            onPress={onPress && ((event) => acceptTap(event, repeats && id) && onPress())}
            {...props}
        />
    );
};

export default Touchable;
