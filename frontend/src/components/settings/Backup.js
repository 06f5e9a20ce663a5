import { useState } from "react";
import { View } from "react-native";
import { backUp } from "../../actions/backup";
import { restoreBackup } from "../../actions/restoreBackup";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";

const Backup = () => {
    const { backup } = useStrings();
    const [running, setRunning] = useState(null);

    const button = (action, icon, label) => (
        <Button
            variant="compact"
            icon={icon}
            label={label}
            isBusy={running === label}
            disabled={running !== null}
            onPress={() => {
                setRunning(label);
                action().finally(() => setRunning(null));
            }}
        />
    );

    return (
        <Card className="gap-3">
            <Heading title={backup.title} hint={backup.hint} />
            <View className="flex-row flex-wrap gap-2">
                {button(backUp, "save-outline", backup.backUp)}
                {button(restoreBackup, "folder-open-outline", backup.restore)}
            </View>
        </Card>
    );
};

export default Backup;
