import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { usePage } from "./ScrollingPage";

const keyOfItem = ({ id }) => id;

/**
 * Cards that can be dragged by their handle, or moved with buttons by those who can't drag.
 * Without `onRemove`, none can be removed.
 *
 * @param {{items: {id: string}[], nameOf: (position: number) => string}} props
 */
const ReorderList = ({ items, nameOf, renderBody, onMove, onRemove }) => {
    const { list } = useStrings();
    const { scrollRef } = usePage();

    const renderItem = ({ item, index }) => {
        const name = nameOf(index + 1);
        return (
            <View className="rounded-card bg-card pb-4">
                <View className="flex-row items-center px-1 pt-1">
                    <Sortable.Handle>
                        <View
                            testID={`drag-${index}`}
                            className="h-11 w-11 items-center justify-center"
                        >
                            <Icon name="reorder-three" tone="muted" size={24} />
                        </View>
                    </Sortable.Handle>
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

    return (
        <Sortable.Grid
            data={items}
            keyExtractor={keyOfItem}
            renderItem={renderItem}
            onDragEnd={({ fromIndex, toIndex }) =>
                fromIndex !== toIndex && onMove(fromIndex, toIndex)
            }
            customHandle
            dragActivationDelay={0}
            // Otherwise a finger that is already moving is let go before its card is picked up.
            dragActivationFailOffset={Infinity}
            activeItemScale={1.02}
            overDrag="vertical"
            rowGap={8}
            scrollableRef={scrollRef}
            itemEntering={null}
            itemExiting={null}
        />
    );
};

export default ReorderList;
