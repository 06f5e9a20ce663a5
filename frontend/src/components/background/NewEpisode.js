import { askToConfirm } from "../../context/useDialogStore";
import { useNewEpisode } from "../../hooks/useNewEpisode";
import { useStrings } from "../../hooks/useStrings";
import Notice from "../ui/Notice";
import BackgroundScreen from "./BackgroundScreen";

const NewEpisode = () => {
    const { library, background } = useStrings();
    const { form, isResumed, title, setTitle, clear, save, saveAndGenerate } = useNewEpisode();

    const startOver = async () => {
        if (await askToConfirm({ icon: "trash", ...background.clearQuestion })) clear();
    };

    return (
        <BackgroundScreen
            key={form.id}
            heading={library.newEpisode}
            form={form}
            notice={
                isResumed && (
                    <Notice
                        message={background.resumed}
                        action={{ label: background.clear, onPress: startOver }}
                    />
                )
            }
            title={title}
            onChangeTitle={setTitle}
            onSave={save}
            onGenerate={saveAndGenerate}
        />
    );
};

export default NewEpisode;
