import { View } from "react-native";
import { profileForm } from "../../actions/profile";
import { goBack } from "../../hooks/navigation";
import { useStrings } from "../../hooks/useStrings";
import LengthChoice from "../background/LengthChoice";
import { FixedLineFields, VoiceFields } from "../background/ShowFields";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Screen from "../ui/Screen";

/** 我的節目: what every new episode starts with. It is saved as typed. */
const Profile = () => {
    const { profile } = useStrings();
    return (
        <Screen title={profile.title} footer={<Button label={profile.done} onPress={goBack} />}>
            <View className="gap-6">
                <AppText variant="caption" tone="soft" className="border-l-2 border-accent pl-3">
                    {profile.intro}
                </AppText>
                <VoiceFields form={profileForm} />
                <LengthChoice form={profileForm} label={profile.length} />
                <FixedLineFields form={profileForm} />
            </View>
        </Screen>
    );
};

export default Profile;
