import { LIMITS } from "@youliao/contract";
import { View } from "react-native";
import {
    addOutlineSection,
    editOutlineSections,
    removeOutlineSection,
} from "../../actions/outlineEdits";
import { useSectionIds } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { moveItem } from "../../rules/lists";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import ReorderList from "../ui/ReorderList";
import SectionFields from "./SectionFields";

const OutlineSections = ({ episodeId }) => {
    const { outline: text } = useStrings();
    const ids = useSectionIds(episodeId, "outline");

    const remove = (index) => removeOutlineSection(episodeId, index);

    return (
        <View className="gap-2">
            <Heading
                title={text.sections}
                hint={text.sectionsHint(LIMITS.minSections, LIMITS.maxSections)}
                className="mt-2"
            />
            <ReorderList
                items={ids.map((id) => ({ id }))}
                nameOf={text.section}
                renderBody={({ id }, index) => (
                    <SectionFields episodeId={episodeId} sectionId={id} position={index + 1} />
                )}
                onMove={(from, to) =>
                    editOutlineSections(episodeId, (sections) => moveItem(sections, from, to))
                }
                onRemove={ids.length > LIMITS.minSections ? remove : undefined}
            />
            <Button
                variant="compact"
                icon="add"
                label={text.addSection}
                disabled={ids.length >= LIMITS.maxSections}
                onPress={() => addOutlineSection(episodeId)}
                className="self-start"
            />
        </View>
    );
};

export default OutlineSections;
