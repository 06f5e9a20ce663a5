import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { ScrollView } from "react-native";
import { enterStudio, startTake } from "../../actions/recorder";
import { usePlaybackStore } from "../../context/usePlaybackStore";
import { selectIsMidTake, useRecorderStore } from "../../context/useRecorderStore";
import { usePrompterScript } from "../../hooks/usePrompterScript";
import { useRehearsal } from "../../hooks/useRehearsal";
import { useStrings } from "../../hooks/useStrings";
import { useTakeGuard } from "../../hooks/useTakeGuard";
import { countPlaceholders } from "../../rules/prompter";
import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";
import Player from "./Player";
import PrompterJumps from "./PrompterJumps";
import PrompterSettings from "./PrompterSettings";
import TakeShelf from "./TakeShelf";
import Teleprompter from "./Teleprompter";
import Transport from "./Transport";

const Studio = ({ episodeId }) => {
    const { studio } = useStrings();
    const phase = useRecorderStore((state) => state.phase);
    const isMidTake = useRecorderStore(selectIsMidTake);
    const hasPlayer = usePlaybackStore((state) => state.take !== null);
    const rehearsal = useRehearsal();
    const isHeld = phase !== "idle" || rehearsal.isRehearsing;
    const { parts, paragraphs } = usePrompterScript(episodeId, isHeld);
    const hasScript = paragraphs.length > 0;
    const teleprompter = useRef(null);
    const modeBetweenTakes = rehearsal.isRehearsing ? "rehearsing" : "still";

    useFocusEffect(useCallback(() => enterStudio(episodeId), [episodeId]));
    useTakeGuard();

    return (
        <Screen
            title={studio.title}
            scrolls={false}
            actions={
                hasScript && (
                    <PrompterJumps
                        parts={parts}
                        paragraphs={paragraphs}
                        teleprompter={teleprompter}
                    />
                )
            }
            footer={
                <>
                    {hasPlayer ? <Player /> : hasScript && <PrompterSettings />}
                    <Transport
                        rehearsal={hasScript ? rehearsal : null}
                        onRecord={() => startTake(countPlaceholders(paragraphs))}
                    />
                </>
            }
        >
            {hasScript ? (
                <Teleprompter
                    ref={teleprompter}
                    episodeId={episodeId}
                    paragraphs={paragraphs}
                    mode={isMidTake ? phase : modeBetweenTakes}
                    onRehearsed={rehearsal.end}
                />
            ) : (
                <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="grow">
                    <EmptyState icon="mic" {...studio.noScript} />
                </ScrollView>
            )}
            {!rehearsal.isRehearsing && <TakeShelf episodeId={episodeId} />}
        </Screen>
    );
};

export default Studio;
