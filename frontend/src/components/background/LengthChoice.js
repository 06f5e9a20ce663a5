import { TARGET_MINUTES } from "@youliao/contract";
import { useStrings } from "../../hooks/useStrings";
import BackgroundChoice from "./BackgroundChoice";

const LengthChoice = ({ form, label }) => {
    const { minutes } = useStrings().background;
    return (
        <BackgroundChoice
            form={form}
            name="targetMinutes"
            label={label}
            options={TARGET_MINUTES.map((value) => ({
                value,
                label: String(value),
                spokenLabel: minutes(value),
            }))}
        />
    );
};

export default LengthChoice;
