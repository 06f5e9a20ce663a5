import { useState } from "react";
import { View } from "react-native";
import { restoreVersion } from "../../actions/versions";
import { useStrings } from "../../hooks/useStrings";
import { useVersions } from "../../hooks/useVersions";
import { formatMoment } from "../../rules/formatting";
import { OPENING_LINES } from "../../rules/outline";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { useSheet } from "../ui/Sheet";

const FOLDED_LINES = 4;

const PREVIEWS = {
    outline: (outline, { modes, outline: text }) =>
        [
            text.approachLine(modes[outline.mode]) + outline.claim,
            ...outline.sections.map(({ heading }, at) => `${at + 1}. ${heading}`),
            "",
            ...OPENING_LINES.map((name) => `${text[name]}\n${outline[name]}`),
            ...outline.sections.flatMap(({ heading, points }) => [
                `\n${heading}`,
                ...points.map((point) => `・${point}`),
            ]),
        ].join("\n"),
    script: ({ heading, body }) => `${heading}\n${body}`.trim(),
};

const VersionCard = ({ group, version: { savedAt, isEdited, content }, onRestore }) => {
    const strings = useStrings();
    const { versions } = strings;
    const [isWhole, setIsWhole] = useState(false);
    return (
        <Card className="gap-2">
            <View className="flex-row flex-wrap items-center gap-2">
                <Badge
                    label={isEdited ? versions.typed : versions.generated}
                    tone={isEdited ? "success" : "generation"}
                />
                <AppText variant="caption" tone="muted">
                    {formatMoment(savedAt, strings)}
                </AppText>
            </View>
            <AppText tone="soft" selectable numberOfLines={isWhole ? undefined : FOLDED_LINES}>
                {PREVIEWS[group]?.(content, strings) ?? content.body}
            </AppText>
            <View className="flex-row flex-wrap justify-between gap-2">
                <Button
                    variant="quiet"
                    icon={isWhole ? "chevron-up" : "chevron-down"}
                    label={isWhole ? versions.showLess : versions.showAll}
                    aria-expanded={isWhole}
                    onPress={() => setIsWhole(!isWhole)}
                />
                <Button
                    variant="compact"
                    icon="arrow-undo"
                    label={versions.restore}
                    onPress={onRestore}
                />
            </View>
        </Card>
    );
};

/** What a sheet of earlier versions holds, each showing what would come back. See `listVersions`. */
const VersionList = ({ episodeId, group, sectionId }) => {
    const { versions: text } = useStrings();
    const showSheet = useSheet();
    const versions = useVersions(episodeId, group, sectionId);

    const restore = ({ id }) => {
        showSheet(null);
        restoreVersion(episodeId, group, id);
    };

    return (
        <View className="gap-2 px-2">
            <AppText variant="caption" tone="muted">
                {text.hint}
            </AppText>
            {versions.map((version) => (
                <VersionCard
                    key={version.id}
                    group={group}
                    version={version}
                    onRestore={() => restore(version)}
                />
            ))}
        </View>
    );
};

export default VersionList;
