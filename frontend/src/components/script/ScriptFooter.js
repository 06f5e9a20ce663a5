import { View } from "react-native";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import AllowanceHint from "../generation/AllowanceHint";
import GenerateButton from "../generation/GenerateButton";
import OpenStudioButton from "../OpenStudioButton";

/** The two ways on from a script, and the screen's one word on the allowance. */
const ScriptFooter = ({ episodeId }) => {
    const { showNotes } = useStrings();
    const isBusy = useJob(episodeId, Boolean);
    return (
        <View className="gap-1">
            <View className="flex-row gap-2">
                <View className="flex-1">
                    <GenerateButton
                        variant="secondary"
                        icon={null}
                        hidesAllowance
                        task={{ episodeId, kind: "showNotes", opensResult: true }}
                        label={showNotes.generate}
                    />
                </View>
                <View className="flex-1">
                    <OpenStudioButton episodeId={episodeId} />
                </View>
            </View>
            <AllowanceHint isBusy={isBusy} className="text-center" />
        </View>
    );
};

export default ScriptFooter;
