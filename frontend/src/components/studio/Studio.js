import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { stopPlaying } from "../../actions/playback";
import { enterStudio, startTake } from "../../actions/recorder";
import { usePlaybackStore } from "../../context/usePlaybackStore";
import { useRecorderStore } from "../../context/useRecorderStore";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { useTakeGuard } from "../../hooks/useTakeGuard";
import { toParagraphs } from "../../rules/prompter";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";
import Player from "./Player";
import PrompterSettings from "./PrompterSettings";
import TakeShelf from "./TakeShelf";
import Teleprompter from "./Teleprompter";
import Transport from "./Transport";

const Studio = ({ episodeId }) => {
    const { studio } = useStrings();
    const sections = useRecord(episodeId, "script", (script) => script?.sections);
    const paragraphs = useMemo(() => toParagraphs(sections ?? []), [sections]);
    const hasScript = paragraphs.length > 0;
    const phase = useRecorderStore((state) => state.phase);
    const hasPlayer = usePlaybackStore((state) => state.take !== null);
    const [isRehearsing, setIsRehearsing] = useState(false);
    const teleprompter = useRef(null);
    if (isRehearsing && phase !== "idle") setIsRehearsing(false);

    useFocusEffect(useCallback(() => enterStudio(episodeId), [episodeId]));
    useTakeGuard();

    return (
        <Screen
            title={studio.title}
            scrolls={false}
            actions={
                hasScript && (
                    <Button
                        variant="quiet"
                        icon="arrow-up"
                        label={studio.toStart}
                        onPress={() => teleprompter.current.rewind()}
                    />
                )
            }
            footer={
                <>
                    {hasPlayer ? <Player /> : hasScript && <PrompterSettings />}
                    <Transport
                        canRehearse={hasScript}
                        isRehearsing={isRehearsing}
                        onRehearse={(isOn) => {
                            stopPlaying();
                            setIsRehearsing(isOn);
                        }}
                        onRecord={() => startTake(0)}
                    />
                </>
            }
        >
            {hasScript ? (
                <Teleprompter
                    key={paragraphs.length}
                    ref={teleprompter}
                    paragraphs={paragraphs}
                    isMoving={phase === "recording" || isRehearsing}
                />
            ) : (
                <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="grow">
                    <EmptyState icon="mic" {...studio.noScript} />
                </ScrollView>
            )}
            {!isRehearsing && <TakeShelf episodeId={episodeId} />}
        </Screen>
    );
};

export default Studio;
