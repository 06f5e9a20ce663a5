import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import DragList, { DragHandle } from "./DragList";
import IconButton from "./IconButton";

/**
 * Cards that can be dragged by their handle, or moved with buttons by those who can't drag.
 * Without `onRemove`, none can be removed.
 *
 * @param {{items: {id: string}[], nameOf: (position: number) => string}} props
 */
const ReorderList = ({ items, nameOf, renderBody, onMove, onRemove }) => {
    const { list } = useStrings();

    const renderCard = (item, index) => {
        const name = nameOf(index + 1);
        return (
            <View key={item.id} className="rounded-card bg-card pb-4">
                <View className="flex-row items-center px-1 pt-1">
                    <DragHandle index={index} />
                    <AppText variant="label" tone="muted" className="flex-1">
                        {name}
                    </AppText>
                    <IconButton
                        icon="arrow-up"
                        label={list.moveUp(name)}
                        disabled={index === 0}
                        onPress={() => onMove(index, index - 1)}
                    />
                    <IconButton
                        icon="arrow-down"
                        label={list.moveDown(name)}
                        disabled={index === items.length - 1}
                        onPress={() => onMove(index, index + 1)}
                    />
                    <IconButton
                        icon="trash-outline"
                        label={list.remove(name)}
                        disabled={!onRemove}
                        onPress={() => onRemove(index)}
                    />
                </View>
                <View className="px-4">{renderBody(item, index)}</View>
            </View>
        );
    };

    return <DragList cards={items.map(renderCard)} onMove={onMove} />;
};

export default ReorderList;
