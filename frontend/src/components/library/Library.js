import { router } from "expo-router";
import { FlatList } from "react-native";
import { useLibraryStore } from "../../context/useLibraryStore";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import EpisodeCard from "./EpisodeCard";

const renderEpisode = ({ item }) => <EpisodeCard episode={item} />;

const Library = () => {
    const { common, library, profile, settings } = useStrings();
    const episodes = useLibraryStore((state) => state.episodes);
    const isEmpty = episodes.length === 0;
    const create = {
        icon: "add",
        label: library.newEpisode,
        onPress: () => router.navigate("/new-episode"),
    };

    return (
        <Screen
            isRoot
            title={common.appName}
            scrolls={isEmpty}
            footer={!isEmpty && <Button {...create} />}
            actions={
                <>
                    <Button
                        variant="quiet"
                        icon="radio-outline"
                        label={profile.title}
                        onPress={() => router.navigate("/my-show")}
                    />
                    <IconButton
                        icon="settings-outline"
                        label={settings.title}
                        onPress={() => router.navigate("/settings")}
                    />
                </>
            }
        >
            {isEmpty ? (
                <EmptyState
                    icon="mic"
                    title={library.emptyTitle}
                    message={library.emptyMessage}
                    action={create}
                />
            ) : (
                <FlatList
                    data={episodes}
                    renderItem={renderEpisode}
                    initialNumToRender={9}
                    maxToRenderPerBatch={4}
                    windowSize={3}
                    contentContainerClassName="py-2"
                />
            )}
        </Screen>
    );
};

export default Library;
