import { View } from "react-native";
import { useWatched } from "../../hooks/useWatched";
import Heading from "../ui/Heading";
import Segments from "../ui/Segments";

/** One of the background's choices, by its `name` in the record. `hints` go by the value chosen. */
const BackgroundChoice = ({ form, name, label, hints, options }) => {
    const value = useWatched(() => form.read()[name]);
    return (
        <View className="gap-2">
            <Heading title={label} hint={hints?.[value]} />
            <Segments
                label={label}
                options={options}
                value={value}
                onChange={(chosen) => form.change({ [name]: chosen })}
            />
        </View>
    );
};

export default BackgroundChoice;
