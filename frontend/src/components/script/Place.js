import { useRef } from "react";
import { View } from "react-native";
import { usePage } from "../ui/ScrollingPage";
import { usePlace } from "./places";

/** A part of the script's page that can be jumped to. `offers` is what else a visitor can do. */
const Place = ({ id, offers, ...props }) => {
    const page = usePage();
    const frame = useRef(null);
    usePlace(id, { show: () => page.jumpTo(frame.current), ...offers });
    return <View ref={frame} collapsable={false} {...props} />;
};

export default Place;
