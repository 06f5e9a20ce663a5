const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Where the card at `from` is once a finger has taken it `distance` down a list of cards of these
 * heights: its `shift`, which stops at the list's ends, and the place `to` where it would drop.
 */
export const dragPosition = (heights, from, distance) => {
    const [above, below] = [heights.slice(0, from), heights.slice(from + 1)];
    const shift = Math.max(-sum(above), Math.min(distance, sum(below)));
    const ahead = shift < 0 ? above.reverse() : below;
    const passed = ahead.filter(
        (height, at) => Math.abs(shift) > sum(ahead.slice(0, at)) + height / 2,
    ).length;
    return { shift, to: shift < 0 ? from - passed : from + passed };
};

/** How far the card at `index` is drawn from its place, in a drag of a card of that `height`. */
export const shiftOf = (index, { from, to, shift, height }) => {
    if (index === from) return shift;
    if (index > from && index <= to) return -height;
    return index < from && index >= to ? height : 0;
};
