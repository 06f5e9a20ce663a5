import { View } from "react-native";
import { RADII, tint } from "../../constants/theme";
import Icon from "./Icon";

/** An icon on a tint of its colour, in a rounded square or a circle. */
const IconTile = ({ name, tone = "danger", size = 48, isRound = false }) => (
    <View
        className="items-center justify-center"
        style={{
            width: size,
            height: size,
            borderRadius: isRound ? size / 2 : RADII.card - 4,
            backgroundColor: tint(tone),
        }}
    >
        <Icon name={name} tone={tone} size={size / 2} />
    </View>
);

export default IconTile;
